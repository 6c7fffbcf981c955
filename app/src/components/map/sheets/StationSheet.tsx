import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@assets/theme';
import { PinButton } from '@components/account/PinButton';
import { ActionButton } from '@components/common/ActionButton';
import { ButtonRow } from '@components/common/ButtonRow';
import { SlideUpSheet } from '@components/common/SlideUpSheet';
import { Words } from '@components/common/Words';
import { StationFacts } from '@components/wind/StationFacts';
import { TrendLine } from '@components/wind/TrendLine';
import { WindHeadline } from '@components/wind/WindHeadline';
import { useHistory } from '@store/history/useHistory';
import { useStationWind } from '@store/stations/useStationWind';
import { sourceText } from '@utils/windText';

interface Props {
  stationId: string;
  onDetails: (stationId: string) => void;
  /** Set while the rider is picking a home spot. */
  onPicked?: () => void;
  onClose: () => void;
}

export const StationSheet = ({
  stationId,
  onDetails,
  onPicked,
  onClose,
}: Props): ReactElement | null => {
  const { t } = useTranslation('map');
  const { quiet } = usePalette();
  const wind = useStationWind(stationId);
  const { trend, loaded, current } = useHistory(stationId);
  if (!wind) return null;
  return (
    <SlideUpSheet title={wind.station.name} onClose={onClose}>
      <WindHeadline wind={wind} size={48} />
      {loaded && <TrendLine trend={trend} current={current} size={16} />}
      <StationFacts station={wind.station} />
      <Words color={quiet}>{sourceText(wind.station)}</Words>
      <ButtonRow>
        {onPicked && <PinButton stationId={stationId} onChosen={onPicked} />}
        <ActionButton
          kind={onPicked ? 'outlined' : 'main'}
          title={t('details')}
          onPress={() => onDetails(stationId)}
        />
      </ButtonRow>
    </SlideUpSheet>
  );
};
