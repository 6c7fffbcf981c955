import { type Reading, summarize } from '@livewind/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@assets/theme';
import { chartNote } from '@components/chart/chartWords';
import { TwoHourChart } from '@components/chart/TwoHourChart';
import { Card } from '@components/common/Card';
import { Choice } from '@components/common/Choice';
import { Heading } from '@components/common/Heading';
import { Words } from '@components/common/Words';
import type { WindHistory } from '@store/history/useHistory';
import { useWindSelector } from '@store/hooks';
import { selectWindUnit } from '@store/preferences/selectors';

import { ReadingRows } from './ReadingRows';
import { WindFigures } from './WindFigures';

const VIEWS = ['chart', 'list'] as const;
const NO_READINGS: Reading[] = [];

interface Props {
  history: WindHistory;
  /** Whether the station's newest reading is live. */
  live: boolean;
  onRetry: () => void;
}

const whyEmpty = ({
  loaded,
  current,
  request,
}: WindHistory): 'noReadings' | 'loading' | 'failed' => {
  if (loaded && current) return 'noReadings';
  return request === 'loading' || (!loaded && request === undefined)
    ? 'loading'
    : 'failed';
};

export const HistoryCard = ({
  history,
  live,
  onRetry,
}: Props): ReactElement => {
  const { t } = useTranslation('detail');
  const { quiet } = usePalette();
  const unit = useWindSelector(selectWindUnit);
  const [view, setView] = useState<(typeof VIEWS)[number]>('chart');
  // Until the window has been fetched, the few readings heard from the stream would pass for all of it.
  const readings = history.loaded ? history.readings : NO_READINGS;
  const summary = summarize(readings);
  const inColour = live && history.current;
  const note = chartNote(readings, history.current);

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Heading size={16}>{t('lastTwoHours')}</Heading>
        {summary && (
          <Choice
            label={t('lastTwoHours')}
            values={VIEWS}
            chosen={view}
            titleOf={(value) => t(value)}
            onChoose={setView}
          />
        )}
      </View>
      {view === 'list' && summary ? (
        <ReadingRows readings={readings} live={inColour} unit={unit} />
      ) : (
        <TwoHourChart
          readings={readings}
          trend={history.trend}
          live={inColour}
          empty={{ kind: whyEmpty(history), onRetry }}
        />
      )}
      {note !== '' && <Words color={quiet}>{note}</Words>}
      {summary && <WindFigures summary={summary} live={inColour} unit={unit} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: 6, gap: 6 },
  top: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
