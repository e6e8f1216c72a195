import { ROLES, type Role } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/content/Icon';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { ChoiceCard } from '@/components/ui/controls/ChoiceCard';
import { makeStyles } from '@/theme';

const ICONS: Record<Role, IconName> = { learner: 'school', teacher: 'easel' };

interface RolePickerProps {
  value: Role | undefined;
  onChange: (role: Role) => void;
}

export function RolePicker({ value, onChange }: RolePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('profile.role')} style={styles.group}>
      {ROLES.map((role) => {
        const chosen = role === value;
        return (
          <ChoiceCard key={role} chosen={chosen} onPress={() => onChange(role)} style={styles.card}>
            <IconTile icon={ICONS[role]} filled={chosen} />
            <View style={styles.words}>
              <Text variant="bodyStrong">{t(`profile.roles.${role}.choice`)}</Text>
              <Text variant="small" tone="muted">
                {t(`profile.roles.${role}.hint`)}
              </Text>
            </View>
            <Icon
              name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              tone={chosen ? 'brand' : 'muted'}
            />
          </ChoiceCard>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  group: { gap: space.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
}));
