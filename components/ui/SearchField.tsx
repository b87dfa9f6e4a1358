import { View } from 'react-native';

import { BaseInput, type BaseInputProps } from '@/components/ui/BaseInput';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

type SearchFieldProps = Omit<BaseInputProps, 'style'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's accessible name. */
  placeholder: string;
};

export function SearchField(props: SearchFieldProps) {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Icon name="search" tone="secondary" />
      <BaseInput
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          size="small"
          tone="secondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 13,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
}));
