import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormLocalId } from '../../context/FormContext';
import { useFormState } from '../../hooks/forms/useFormState';
import { type SheetControl, useSheet } from '../../hooks/useSheet';
import { BottomSheet } from '../BottomSheet';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { FormSettingsSheet } from './FormSettingsSheet';
import { useGoogleEditor } from './useGoogleEditor';

/** The menu button of an open form's top bar, with its sheets. */
export function FormMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localId = useFormLocalId();
  const canEdit = useFormState((state) => state.canEdit);
  const menuSheet = useSheet();
  const settingsSheet = useSheet();

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="text"
        label={t('builder.menu.open')}
        onPress={menuSheet.open}
      />
      <BottomSheet control={menuSheet} title={t('builder.menu.open')} closeButton="close">
        <View>
          <ListRow
            title={t('builder.menu.preview')}
            subtitle={t('builder.menu.previewHint')}
            leading={<IconTile size="medium" icon="eye" />}
            onPress={() => menuSheet.close(() => navigation.navigate('Preview', { localId }))}
          />
          <ListRow
            title={t('builder.menu.share')}
            subtitle={t('builder.menu.shareHint')}
            leading={<IconTile size="medium" icon="qr-code" tone="teal" />}
            onPress={() =>
              menuSheet.close(() => navigation.navigate('Form', { localId, screen: 'Share' }))
            }
          />
          {canEdit && (
            <ListRow
              title={t('builder.settings.title')}
              subtitle={t('builder.menu.settingsHint')}
              leading={<IconTile size="medium" icon="settings" tone="violet" />}
              onPress={() => menuSheet.close(settingsSheet.open)}
            />
          )}
          <GoogleFormsRow menuSheet={menuSheet} />
        </View>
      </BottomSheet>
      {canEdit && <FormSettingsSheet control={settingsSheet} />}
    </>
  );
}

function GoogleFormsRow({ menuSheet }: { menuSheet: SheetControl }): ReactElement {
  const { t } = useTranslation();
  const { unavailableMessage, openEditor } = useGoogleEditor();
  return (
    <ListRow
      title={t('common.openInGoogleForms')}
      subtitle={unavailableMessage ?? t('builder.menu.googleHint')}
      leading={<IconTile size="medium" icon="open-outline" tone="neutral" />}
      disabled={unavailableMessage !== null}
      onPress={() => menuSheet.close(openEditor)}
    />
  );
}
