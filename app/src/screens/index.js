export { Paywall } from './Paywall/Paywall';
export { Properties } from './Properties/Properties';
export { PropertyDetail } from './PropertyDetail/PropertyDetail';
export { PropertyEditor } from './PropertyEditor/PropertyEditor';
export { SignIn } from './SignIn/SignIn';
export { Welcome } from './Welcome/Welcome';
