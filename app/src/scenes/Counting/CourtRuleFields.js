import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import SearchPopup from '../../components/controls/SearchPopup';
import Field from '../../components/form/Field';
import Row from '../../components/layout/Row';
import { suitsMethod } from '../../rules/counting/court.js';
import { CHOICES, METHODS } from '../../rules/counting/methods/index.js';
import { nameOfMethod, wordsOfMethod } from '../../rules/deadlines/words/methods';
import { useRegionName, useRegions } from '../../state/closedDays';

const RegionPopup = ({ method, ...props }) => {
  const useOptions = (search) => useRegions({ method, search })?.map(({ code, name }) => ({ key: code, value: code, title: name }));
  return (
    <SearchPopup
      title={t`Holidays of`}
      searchName={t`Search regions`}
      useOptions={useOptions}
      none={t`No region of these rules has that name.`}
      {...props}
    />
  );
};

/** `countingMethod` and `countingRegion`. With `mayBeUsual`, it also offers neither, which means those of Settings. */
const CourtRuleFields = ({ label, hint, mayBeUsual = true }) => {
  const name = label ?? t`Counting rules`;
  const { field: method } = useController({ name: 'countingMethod' });
  const { field: region } = useController({ name: 'countingRegion' });
  const [choosing, setChoosing] = useState(false);
  const described = METHODS[method.value];
  const code = region.value ?? described?.regions?.[0];
  const regionName = useRegionName(code);

  const chooseMethod = (id) => {
    method.onChange(id);
    if (!id || !region.value || !suitsMethod(region.value, METHODS[id])) region.onChange(null);
  };
  const options = [
    ...(mayBeUsual ? [{ value: null, label: t`As in Settings` }] : []),
    ...CHOICES.map(({ id }) => ({ value: id, label: nameOfMethod(id) })),
  ];
  const clear = !described?.regions && code && (
    <Button compact kind="plain" label={t`Clear`} name={t`Clear the region`} onPress={() => region.onChange(null)} />
  );
  return (
    <>
      <Field label={name} hint={wordsOfMethod(method.value)?.hint ?? hint}>
        <Choices name={name} options={options} value={method.value ?? null} onChange={chooseMethod} />
      </Field>
      {described && (
        <Row
          icon="map-marker-outline"
          title={t`Holidays of`}
          detail={code ? regionName : t`Choose a country or region`}
          trailing={clear}
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && <RegionPopup method={method.value} onChoose={region.onChange} onClose={() => setChoosing(false)} />}
    </>
  );
};

export default CourtRuleFields;
