/** AboutPanel: the version, the disclaimer, privacy and the licences. */
import {useNavigation} from '@react-navigation/native';
import {
  ActionButton,
  Caption,
  Panel,
  Pill,
  ThemedText,
} from '~components/Common';
import {DISCLAIMER} from '~estimate/documents/layout';
import packageConfig from '../../../../package.json';

const AboutPanel = () => {
  const navigation = useNavigation();
  return (
    <Panel
      title="About"
      accessory={<Pill label={`Fourply version ${packageConfig.version}`} />}>
      <ThemedText variant="label">{DISCLAIMER}</ThemedText>
      <Caption>
        Fourply is an estimating aid. It doesn't measure artwork, cut mats or
        place orders, and it gives no conservation or professional framing
        advice.
      </Caption>
      <Caption>
        It works offline, with no account or tracking. Your data leaves this
        phone only when you copy or share it.
      </Caption>
      <ActionButton
        label="Licences"
        onPress={() => navigation.navigate('Licenses')}
      />
    </Panel>
  );
};

export default AboutPanel;
