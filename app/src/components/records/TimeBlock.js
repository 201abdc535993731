import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats, useLocale } from '../../state/core/locale';
import { useLooks } from '../calendar/looks';
import Icon from '../Icon';
import Text from '../Text';

/** The time of an item in the Day view, on a tile in its kind's `tone`. `otherwise` stands in for a missing time. */
const TimeBlock = ({ time, icon, tone, otherwise = t`No time`, struck }) => {
  const formats = useFormats();
  const { hour12 } = useLocale();
  const { fill } = useLooks();
  return (
    <View style={[styles.tile, hour12 && styles.wider, fill[`${tone}Tint`]]}>
      <Icon name={icon} size={20} tone={tone} />
      <Text variant={time ? 'label' : 'caption'} tone={tone} struck={struck} centered>
        {time ? formats.time(time) : otherwise}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  // It reaches into the row's padding, to lie 4 points inside the card on three sides.
  tile: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 66,
    maxWidth: '35%',
    marginVertical: -5,
    marginRight: 6,
    padding: 3,
    borderRadius: 12,
  },
  wider: { minWidth: 74 },
});

export default memo(TimeBlock);
