import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { Preferences } from '../../db/preferencesRepository';
import { useSheet } from '../../hooks/useSheet';

const OPTIONS = [
  { value: 'system', icon: 'phone-portrait-outline', tone: 'primary' },
  { value: 'light', icon: 'sunny', tone: 'warning' },
  { value: 'dark', icon: 'moon', tone: 'violet' },
] as const;

interface AppearanceRowProps {
  appearance: Preferences['appearance'];
  onChange: (appearance: Preferences['appearance']) => void;
}

export function AppearanceRow({ appearance, onChange }: AppearanceRowProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const title = t('settings.appearance.title');
  const appearanceName = t(`settings.appearance.${appearance}`);

  return (
    <>
      <ListRow
        title={title}
        aria-label={t('settings.appearance.label', { appearance: appearanceName })}
        onPress={sheet.open}
        trailing={
          <>
            <Text variant="caption" color="textSecondary">
              {appearanceName}
            </Text>
            <Icon name="chevron-forward" />
          </>
        }
      />
      <BottomSheet control={sheet} title={title}>
        <View role="radiogroup" aria-label={title}>
          {OPTIONS.map(({ value, icon, tone }) => (
            <ListRow
              key={value}
              role="radio"
              aria-checked={value === appearance}
              title={t(`settings.appearance.${value}`)}
              leading={<IconTile icon={icon} tone={tone} size="medium" />}
              trailing={
                value === appearance && <Icon name="checkmark-circle" size={24} color="primary" />
              }
              onPress={() => onChange(value)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
