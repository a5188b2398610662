/**
 * SheetPanel: the size, price, cut width and edge trim of one material.
 *
 * Props:
 *   material        'mat' | 'backing' | 'glazing'
 *   onChooseValues  stores the values of a standard size
 *   children        shown above the fields
 */
import {useState} from 'react';
import {Chip, Disclosure, Panel} from '~components/Common';
import Overlay from '~components/Feedback/Overlay';
import FieldPair from '~components/Form/FieldPair';
import FieldInput from '~components/Form/FieldInput';
import SizeSeries from '~components/Frame/SizeSeries';
import {listSheetSeries} from '~config/standardSizes';
import {useFormContext} from '~context/FormContext';
import {SHEET_MATERIALS} from '~estimate/materials';
import SheetFitNote from './SheetFitNote';

const TITLES = {mat: 'Mat board', backing: 'Backing board', glazing: 'Glazing'};

const SheetPanel = ({material, onChooseValues, children}) => {
  const {inputs, errors, settings} = useFormContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {w, h, price, kerf, trim} = SHEET_MATERIALS[material].fieldNames;

  const selectSize = size => {
    setIsPickerOpen(false);
    onChooseValues({[w]: size.w, [h]: size.h});
  };

  return (
    <Panel
      title={TITLES[material]}
      accessory={
        <Chip label="Standard sizes" onPress={() => setIsPickerOpen(true)} />
      }>
      {children}
      <FieldPair>
        <FieldInput name={w} />
        <FieldInput name={h} />
      </FieldPair>
      <SheetFitNote material={material} />
      <FieldInput name={price} />
      <Disclosure
        title="Cut width and edge trim"
        summary={`${inputs[kerf]} and ${inputs[trim]} ${settings.unit}`}
        shouldExpand={kerf in errors || trim in errors}>
        <FieldPair>
          <FieldInput name={kerf} hint="Kerf: lost at each cut" />
          <FieldInput name={trim} hint="Lost at each edge" />
        </FieldPair>
      </Disclosure>
      {isPickerOpen && (
        <Overlay
          title={`${TITLES[material]} size`}
          onClose={() => setIsPickerOpen(false)}>
          {listSheetSeries(settings.unit).map(series => (
            <SizeSeries
              key={series.title}
              series={series}
              onSelect={selectSize}
            />
          ))}
        </Overlay>
      )}
    </Panel>
  );
};

export default SheetPanel;
