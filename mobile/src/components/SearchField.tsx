import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { FramedInput } from './TextField';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the screen reader's name for the field. */
  placeholder: string;
  autoFocus?: boolean;
}

const MAX_SEARCH_LENGTH = 100;

export function SearchField({ value, onChangeText, placeholder, autoFocus }: Props) {
  return (
    <FramedInput
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      leading={<Icon icon={Search} color="textTertiary" />}
      trailing={
        value !== '' && (
          <View style={styles.clear}>
            <IconButton
              icon={CircleX}
              label="Clear search"
              variant="plain"
              color="textTertiary"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -spacing.md } });
