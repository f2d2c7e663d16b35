/** The app's mark, a curling sprout, on a 100 by 100 grid. The native icons are built from it. */
export const MARK = {
  stemPath:
    'M47 96C46 78 40 62 40 42C40 21 50 6 65 6C76 6 83 14 83 23C83 31 77 36 70 36C64 36 60 32 60 27C60 23 63 20 67 20C70 20 72 22 72 25',
  leavesPath:
    'M42 69C25 70 14 60 13 44C29 44 40 53 42 69ZM46 80C48 66 59 58 76 59C73 73 62 81 46 80Z',
  strokeWidth: 3,
  leafOpacity: 0.3,
};
