import { useEffect, useState } from 'react';

import { Button } from '@/src/components/Button';
import { PackProgress } from '@/src/components/PackProgress';
import { useDevice } from '@/src/device/device';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { isPackBusy } from '@/src/features/upgrade/packStatus';
import { useUpgrade } from '@/src/features/upgrade/useUpgrade';

/** The damaged pack stays in use until its replacement is installed, since most of it still works. */
export function DamagedPackActions() {
  const { reloadApp } = useDevice();
  const downloadPack = useUpgrade((state) => state.downloadPack);
  const isDownloading = useUpgrade((state) => isPackBusy(state.pack));
  const dictionary = useDictionary();
  const [damagedDictionary] = useState(dictionary);

  useEffect(() => {
    if (dictionary !== damagedDictionary) void reloadApp();
  }, [dictionary, damagedDictionary, reloadApp]);

  return (
    <>
      {isDownloading ? (
        <PackProgress />
      ) : (
        <Button label="Download again" kind="primary" onPress={downloadPack} />
      )}
      <Button label="Not now" onPress={reloadApp} />
    </>
  );
}
