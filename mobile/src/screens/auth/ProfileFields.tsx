import { SelectField } from '../../components/SelectField';
import { TextField } from '../../components/TextField';
import { COUNTRY_OPTIONS, CURRENCY_OPTIONS, EXPERIENCE_OPTIONS } from './profileOptions';
import type { ProfileForm } from './useProfileForm';

export function ProfileFields({ form: { values, errors, changeValues } }: { form: ProfileForm }) {
  return (
    <>
      <TextField
        label="Display name"
        hint="Shown beside your posts."
        placeholder="Name or nickname"
        value={values.displayName}
        error={errors.displayName}
        onChangeText={(displayName) => changeValues({ displayName })}
        autoComplete="nickname"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SelectField
        label="Country"
        hint="Decides which brokers you can link."
        searchPlaceholder="Search countries"
        options={COUNTRY_OPTIONS}
        value={values.country}
        error={errors.country}
        onChange={(country) => changeValues({ country })}
      />
      <SelectField
        label="Display currency"
        hint="Prices stay in US dollars. Your portfolio total also shows in this currency."
        searchPlaceholder="Search currencies"
        options={CURRENCY_OPTIONS}
        value={values.currency}
        onChange={(currency) => changeValues({ currency })}
      />
      <SelectField
        label="Experience"
        options={EXPERIENCE_OPTIONS}
        value={values.experience}
        onChange={(experience) => changeValues({ experience })}
      />
    </>
  );
}
