import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';

/** Opens the Responses tab of the form whose alert was tapped, from a cold start too. */
export function useAlertTapNavigation(): void {
  const navigation = useNavigation();
  const { notifications } = useServices().device.alerts;

  useEffect(
    () =>
      notifications.addTapListener((localId) =>
        navigation.navigate('Form', { localId, screen: 'Responses' }, { pop: true }),
      ),
    [navigation, notifications],
  );
}
