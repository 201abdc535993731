import { useState } from 'react';
import { useController } from 'react-hook-form';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import SearchPopup from '../../components/controls/SearchPopup';
import Field from '../../components/form/Field';
import Row from '../../components/layout/Row';
import { suitsMethod } from '../../rules/counting/court.js';
import { CHOICES, METHODS } from '../../rules/counting/methods/index.js';
import { useRegionName, useRegions } from '../../state/closedDays';

const RegionPopup = ({ method, ...props }) => {
  const useOptions = (search) => useRegions({ method, search })?.map(({ code, name }) => ({ key: code, value: code, title: name }));
  return (
    <SearchPopup title="Holidays of" searchName="Search regions" useOptions={useOptions} none="No region of these rules has that name." {...props} />
  );
};

/** `countingMethod` and `countingRegion`. With `mayBeUsual`, it also offers neither, which means those of Settings. */
const CourtRuleFields = ({ label = 'Counting rules', hint, mayBeUsual = true }) => {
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
  const options = [...(mayBeUsual ? [{ value: null, label: 'As in Settings' }] : []), ...CHOICES.map(({ id, name }) => ({ value: id, label: name }))];
  const clear = !described?.regions && code && (
    <Button compact kind="plain" label="Clear" name="Clear the region" onPress={() => region.onChange(null)} />
  );
  return (
    <>
      <Field label={label} hint={described?.hint ?? hint}>
        <Choices name={label} options={options} value={method.value ?? null} onChange={chooseMethod} />
      </Field>
      {described && (
        <Row
          icon="map-marker-outline"
          title="Holidays of"
          detail={code ? regionName : 'Choose a country or region'}
          trailing={clear}
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && <RegionPopup method={method.value} onChoose={region.onChange} onClose={() => setChoosing(false)} />}
    </>
  );
};

export default CourtRuleFields;
