import { Fragment } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Divider } from '@/src/components/Divider';
import { IconButton } from '@/src/components/IconButton';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { StackScreen } from '@/src/components/StackScreen';
import { Tag } from '@/src/components/Tag';
import { openLink } from '@/src/device/openLink';
import type { Credit } from '@/src/features/dictionary/catalog';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { showToast } from '@/src/features/toast/toastStore';
import { layout } from '@/src/theme/layout';

const GROUP_TITLES: Record<Credit['kind'], string> = {
  voice: 'Voices',
  text: 'Words and sentences',
  font: 'Typefaces',
};

export function CreditsScreen() {
  const { credits } = useDictionary().catalog;
  return (
    <StackScreen title="Credits">
      <ScrollingContent>
        <AppText color="secondaryText">
          Tingshuo is built on openly licensed work. Thank you to everyone who shared it.
        </AppText>
        {Object.entries(GROUP_TITLES).map(([kind, title]) => (
          <Card key={kind} title={title}>
            {credits
              .filter((credit) => credit.kind === kind)
              .map((credit, index) => (
                <Fragment key={index}>
                  <Divider />
                  <CreditRow credit={credit} />
                </Fragment>
              ))}
          </Card>
        ))}
      </ScrollingContent>
    </StackScreen>
  );
}

function CreditRow({ credit: { name, description, licence, url } }: { credit: Credit }) {
  return (
    <View style={layout.tightStack}>
      <View style={layout.row}>
        <View style={[layout.fill, layout.tightStack]}>
          <AppText variant="strong">{name}</AppText>
          <Tag label={licence} />
        </View>
        {url !== undefined && (
          <IconButton
            icon="open-outline"
            role="link"
            label={`Open the website of ${name}`}
            onPress={() => openLink(url).catch(() => showToast("Couldn't open that link."))}
          />
        )}
      </View>
      <AppText variant="small" color="secondaryText">
        {description}
      </AppText>
    </View>
  );
}
