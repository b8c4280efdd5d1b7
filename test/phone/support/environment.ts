import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env';

/** jest-expo replaces `fetch` with a stub. This environment keeps Node's as `nodeFetch`, for `setup.ts` to restore. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
}
