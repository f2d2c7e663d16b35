import fc from 'fast-check';

fc.configureGlobal({ seed: 20270110 });

// react-native-modal uses this deprecated API, and the warning would repeat in every test file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};
