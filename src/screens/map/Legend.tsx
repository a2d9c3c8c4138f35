import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FindSymbol, SiteSymbol } from '~/components/map/MarkerSymbols';
import { Chip } from '~/components/ui/Chip';
import { ListRow } from '~/components/ui/ListRow';
import { Notice } from '~/components/ui/Notice';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { Sheet } from '~/components/ui/Sheet';
import type { MapContent } from '~/db/mapMarkers';
import { getTemplateName } from '~/lib/templates/templateName';

const SYMBOLS = [
  { name: 'absence', symbol: <FindSymbol colorIndex={null} isAbsence /> },
  { name: 'cluster', symbol: <FindSymbol colorIndex={null} findCount={5} /> },
  { name: 'site', symbol: <SiteSymbol /> },
] as const;

interface LegendRowProps {
  symbol: ReactElement;
  title: string;
  description: string;
}

function LegendRow({ symbol, ...texts }: LegendRowProps): ReactElement {
  return <ListRow leading={<View className="w-9 items-center">{symbol}</View>} {...texts} />;
}

/** A chip that opens the explanation of the map's colours and symbols. */
export function Legend({ content }: { content: MapContent }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { legendEntries, omittedFindCount } = content;
  return (
    <View className="max-w-[50%]">
      <Chip label={t('map.legend.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('map.legend.title')} onClose={() => setIsOpen(false)}>
          <ScrollView>
            {omittedFindCount > 0 && (
              <Notice tone="warning" message={t('map.omittedFinds', { count: omittedFindCount })} />
            )}
            {legendEntries.length > 0 && <SectionCaption title={t('map.legend.templates')} />}
            {legendEntries.map((entry) => (
              <LegendRow
                key={entry.id}
                symbol={<FindSymbol colorIndex={entry.colorIndex} />}
                title={getTemplateName(entry, t)}
                description={t('counts.finds', { count: entry.markerCount })}
              />
            ))}
            <SectionCaption title={t('map.legend.symbols')} />
            {SYMBOLS.map(({ name, symbol }) => (
              <LegendRow
                key={name}
                symbol={symbol}
                title={t(`map.legend.${name}.title`)}
                description={t(`map.legend.${name}.description`)}
              />
            ))}
            <Notice message={t('map.longPressHint')} />
          </ScrollView>
        </Sheet>
      )}
    </View>
  );
}
