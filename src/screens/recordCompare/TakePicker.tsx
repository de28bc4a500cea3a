import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { OptionRow } from '@/src/components/OptionRow';
import { MAX_TAKES_PER_ENTRY, type Take } from '@/src/features/pronunciation/takes/takeStorage';
import { usePlayTake } from '@/src/features/pronunciation/takes/usePlayTake';
import { useDeleteTakes } from '@/src/features/pronunciation/takes/useTakes';

interface TakePickerProps {
  takes: readonly Take[];
  pickedTake: Take;
  onPick(takeId: string): void;
}

export function TakePicker({ takes, pickedTake, onPick }: TakePickerProps) {
  const playTake = usePlayTake();
  const { mutate: deleteTakes, isPending } = useDeleteTakes();

  function pickTake(take: Take) {
    onPick(take.id);
    void playTake(take, 1);
  }

  return (
    <Card>
      <OptionRow
        label="Your takes"
        options={takes.map((take, index) => ({
          value: take,
          label: `${index + 1}`,
          spokenLabel: `Take ${index + 1}`,
        }))}
        value={pickedTake}
        onChange={pickTake}
      />
      <AppText variant="hint" color="caption">
        The last {MAX_TAKES_PER_ENTRY} are kept, newest on the right.
      </AppText>
      <Button
        label={`Delete take ${takes.indexOf(pickedTake) + 1}`}
        icon="trash-outline"
        kind="destructive"
        disabled={isPending}
        onPress={() => deleteTakes({ takeId: pickedTake.id })}
      />
    </Card>
  );
}
