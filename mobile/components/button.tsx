import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACE, tint, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { Icon } from './icon';
import { Words } from './words';

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: 'primary' | 'plain' | 'danger';
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row evenly with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  busy = false,
  disabled = false,
  grow,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const tone = ({ primary: 'onFill', plain: 'text', danger: 'error' } as const)[kind];
  const surface =
    kind === 'primary' ? { backgroundColor: colors.fill, borderColor: colors.fill } : { borderColor: colors.border };
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || busy}
      onPress={onPress}
      style={({ pressed }) => [styles.button, surface, grow && { flex: 1 }, (pressed || disabled) && styles.dim]}
    >
      {busy ? (
        <ActivityIndicator aria-label="Working" color={colors[tone]} />
      ) : (
        <Words kind="strong" tone={tone} centred>
          {label}
        </Words>
      )}
    </Pressable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'accent',
  surface,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  surface?: Tone;
}): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.round, surface && { backgroundColor: colors[surface] }, pressed && styles.dim]}
    >
      <Icon name={icon} tone={tone} size={24} />
    </Pressable>
  );
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** One value, or several for a multiple choice. */
  chosen: Value | readonly Value[] | undefined;
  onPress(value: Value): void;
}

export function Choices<Value extends string>({ label, options, chosen, onPress }: ChoicesProps<Value>): ReactElement {
  const colors = useColors();
  const many = Array.isArray(chosen);
  return (
    <View role={many ? 'group' : 'radiogroup'} aria-label={label} style={styles.choices}>
      {options.map((option) => {
        const on = many ? chosen.includes(option.value) : chosen === option.value;
        const surface = {
          borderColor: on ? colors.accent : colors.border,
          backgroundColor: on ? tint(colors.accent) : colors.card,
        };
        return (
          <Pressable
            key={option.value}
            role={many ? 'checkbox' : 'radio'}
            aria-checked={on}
            onPress={() => onPress(option.value)}
            style={({ pressed }) => [styles.button, surface, pressed && styles.dim]}
          >
            <Words tone={on ? 'accent' : 'text'}>{option.label}</Words>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SPACE.target,
    borderRadius: 14,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: {
    width: SPACE.target,
    height: SPACE.target,
    borderRadius: SPACE.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  dim: { opacity: 0.55 },
});
