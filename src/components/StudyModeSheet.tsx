import { useNavigation } from '@react-navigation/native';

import { STUDY_MODES, type StudyMode } from '@/src/features/study/studyModes';
import type { StudySource } from '@/src/features/study/studySource';

import { NavigationTile } from './NavigationTile';
import { Sheet } from './Sheet';

interface StudyModeSheetProps {
  title: string;
  source: StudySource;
  modes: readonly StudyMode[];
  onClose(): void;
}

export function StudyModeSheet({ title, source, modes, onClose }: StudyModeSheetProps) {
  const navigation = useNavigation();
  return (
    <Sheet title={title} onClose={onClose}>
      {modes.map((mode) => {
        const { name, detail, icon, route } = STUDY_MODES[mode];
        return (
          <NavigationTile
            key={mode}
            icon={icon}
            title={name}
            detail={detail}
            onPress={() => {
              onClose();
              navigation.navigate(route, { source });
            }}
          />
        );
      })}
    </Sheet>
  );
}
