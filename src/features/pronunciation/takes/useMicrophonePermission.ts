import { useEffect, useState } from 'react';

import { useDevice } from '@/src/device/device';
import type { MicrophonePermission } from '@/src/device/microphone/microphone.types';
import { useIsAppActive } from '@/src/device/useIsAppActive';
import { showToast } from '@/src/features/toast/toastStore';

/** The permission is read again whenever the user returns, as they do from the system settings. */
export function useMicrophonePermission() {
  const { microphone } = useDevice();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<MicrophonePermission>('undetermined');

  useEffect(() => {
    if (isAppActive) void microphone.getPermission().then(setPermission);
  }, [isAppActive, microphone]);

  function requestPermission(): void {
    microphone.requestPermission().then(
      (result) => {
        setPermission(result);
        showToast(
          result === 'granted'
            ? 'Microphone on. Hold the button and speak.'
            : 'The microphone is still off.',
        );
      },
      () => showToast('No microphone was found.'),
    );
  }

  return { permission, requestPermission };
}
