import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { EmptyState } from '@/src/components/EmptyState';
import { useDevice } from '@/src/device/device';
import { showToast } from '@/src/features/toast/toastStore';

export function MicrophoneDeniedCard({ onRetry }: { onRetry(): void }) {
  const { microphone } = useDevice();

  async function openSettings() {
    if (await microphone.openSettings()) return;
    showToast("Allow the microphone in your browser's site settings, beside the address bar.");
  }

  return (
    <Card>
      <EmptyState
        icon="mic-off"
        title="Microphone access is off"
        message="Tingshuo needs the microphone to record your voice and compare it with the native speaker. Your recordings stay on this phone."
      >
        <Button label="Open settings" role="link" kind="primary" onPress={openSettings} />
        <Button label="Check again" onPress={onRetry} />
      </EmptyState>
    </Card>
  );
}
