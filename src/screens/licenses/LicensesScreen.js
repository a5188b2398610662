import licenses from '~assets/licenses.json';
import {Caption, Disclosure, Panel} from '~components/Common';
import ListScreen from '~containers/ListScreen';
import ScreenHeader from '~containers/ScreenHeader';

const formatPackageNames = ({packages}) => packages.join(', ');

const renderLicense = entry => (
  <Panel>
    <Disclosure title={formatPackageNames(entry)} summary={entry.license}>
      <Caption>{entry.text}</Caption>
    </Disclosure>
  </Panel>
);

const LicensesScreen = () => (
  <ListScreen
    header={
      <ScreenHeader
        title="Licences"
        subtitle="Fonts and libraries in Fourply"
      />
    }
    items={licenses}
    getItemKey={formatPackageNames}
    renderItem={renderLicense}
    initialItemCount={10}
  />
);

export default LicensesScreen;
