export {formatJobTable} from './formatJobTable';
export {parseJobTable} from './parseJobTable';
