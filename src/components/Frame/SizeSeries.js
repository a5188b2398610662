/**
 * SizeSeries: a titled set of size chips. A size shows in its own unit, which
 * is named when it is not the current one.
 *
 * Props:
 *   series       `{title, options: [{size, name?}]}`, in portrait
 *   isLandscape  turns every size
 *   onSelect     (size) => void
 */
import {Chip, ThemedText, WrapRow} from '~components/Common';
import useSettings from '~hooks/useSettings';
import {formatSize, formatSizeWithUnit} from '~utils/formatLength';
import {getSizeKey, rotateSize} from '~utils/size';

const formatOwnUnit = (size, settings) =>
  size.w.unit === settings.unit || size.h.unit === settings.unit
    ? formatSize(size, settings)
    : formatSizeWithUnit(size, {...settings, unit: size.w.unit});

const SizeSeries = ({series, isLandscape, onSelect}) => {
  const settings = useSettings();
  return (
    <>
      <ThemedText role="heading" variant="label" color="secondaryText">
        {series.title}
      </ThemedText>
      <WrapRow>
        {series.options.map(option => {
          const size = isLandscape ? rotateSize(option.size) : option.size;
          return (
            <Chip
              key={getSizeKey(size)}
              label={option.name ?? formatOwnUnit(size, settings)}
              onPress={() => onSelect(size)}
            />
          );
        })}
      </WrapRow>
    </>
  );
};

export default SizeSeries;
