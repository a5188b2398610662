/** Caption: small secondary text. Takes Text's props. */
import ThemedText from './ThemedText';

const Caption = props => (
  <ThemedText variant="detail" color="secondaryText" {...props} />
);

export default Caption;
