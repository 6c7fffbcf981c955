import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@assets/theme';
import { Card, useCardStyle } from '@components/common/Card';
import { LeadingRow } from '@components/common/LeadingRow';
import { Trouble } from '@components/common/Trouble';
import { Waiting } from '@components/common/Waiting';
import { Words } from '@components/common/Words';
import { selectSyncFailed } from '@store/account/selectors';
import { syncAccount } from '@store/account/syncAccount';
import {
  selectGearList,
  selectGearLoaded,
  selectUnsentGear,
} from '@store/gear/selectors';
import { useWindDispatch, useWindSelector } from '@store/hooks';
import { gearText } from '@utils/gearText';

export const GearRows = ({
  onOpen,
}: {
  onOpen: (itemId: string) => void;
}): ReactElement => {
  const { t } = useTranslation(['gear', 'account']);
  const dispatch = useWindDispatch();
  const borderColor = usePalette().border;
  const card = useCardStyle(false);
  const items = useWindSelector(selectGearList);
  const unsent = useWindSelector(selectUnsentGear);
  const loaded = useWindSelector(selectGearLoaded);
  const failed = useWindSelector(selectSyncFailed);
  const isStuck = (itemId: string): boolean =>
    failed && unsent.some(({ id }) => id === itemId);

  return (
    <>
      {failed && (
        <Card>
          <Trouble
            text={t(loaded ? 'syncFailed' : 'loadFailed')}
            onRetry={() => dispatch(syncAccount({ gear: true }))}
          />
        </Card>
      )}
      {!loaded && !failed && <Waiting text={t('account:loading')} />}
      {loaded && items.length === 0 && (
        <Card>
          <Words size={16}>{t('empty')}</Words>
        </Card>
      )}
      {items.length > 0 && (
        <View testID="gear-list" style={card}>
          {items.map((item, at) => (
            <LeadingRow
              key={item.id}
              title={gearText(item)}
              note={[item.label, isStuck(item.id) && t('account:unsent')]
                .filter(Boolean)
                .join(' · ')}
              style={at > 0 && [styles.ruled, { borderColor }]}
              onPress={() => onOpen(item.id)}
            />
          ))}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({ ruled: { borderTopWidth: 1 } });
