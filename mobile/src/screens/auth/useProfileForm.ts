import { useState } from 'react';

import { type Account, type Profile, useSaveProfileMutation } from '../../api/account';
import { playHaptic } from '../../services/haptics';
import { getCountryCurrency, getDeviceCountry } from './profileOptions';

type ProfileValues = Omit<Profile, 'country'> & { country: string | null };

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 30;

function getInitialValues(account: Account | undefined): ProfileValues {
  const country = account?.country ?? getDeviceCountry();
  return {
    displayName: account?.displayName ?? '',
    country,
    currency: account?.currency ?? getCountryCurrency(country),
    experience: account?.experience ?? 'beginner',
  };
}

function validateProfile({ displayName, country }: ProfileValues): {
  displayName?: string;
  country?: string;
} {
  // Counts code points, as the server does.
  const nameLength = [...displayName.trim()].length;
  const isNameValid = nameLength >= MIN_NAME_LENGTH && nameLength <= MAX_NAME_LENGTH;
  return {
    displayName: isNameValid
      ? undefined
      : `Enter a name of ${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} characters.`,
    country: country ? undefined : 'Choose your country.',
  };
}

/** The state of ProfileFields. Without `account`, the defaults come from the phone's locale. */
export function useProfileForm({
  account,
  onSaved,
}: { account?: Account; onSaved?: () => void } = {}) {
  const [initialValues] = useState(() => getInitialValues(account));
  const [values, setValues] = useState(initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const saveProfile = useSaveProfileMutation();
  const errors = validateProfile(values);

  function changeValues(changes: Partial<ProfileValues>) {
    // The currency follows the country until the user picks a different one.
    const followsCountry =
      changes.country !== undefined && values.currency === getCountryCurrency(values.country);
    setValues({
      ...values,
      ...(followsCountry && { currency: getCountryCurrency(changes.country ?? null) }),
      ...changes,
    });
  }

  function submitProfile() {
    setWasSubmitted(true);
    if (errors.displayName || values.country === null) {
      playHaptic('error');
      return;
    }
    saveProfile.mutate(
      { ...values, country: values.country, displayName: values.displayName.trim() },
      { onSuccess: onSaved },
    );
  }

  return {
    values,
    errors: wasSubmitted ? errors : {},
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
    isSaving: saveProfile.isPending,
    isSaved: saveProfile.isSuccess,
    changeValues,
    submitProfile,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
