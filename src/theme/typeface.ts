export const fontFiles = {
  InterRegular: require('../../assets/fonts/Inter-Regular.ttf'),
  InterBold: require('../../assets/fonts/Inter-Bold.ttf'),
};

export const typeface = (bold: boolean): keyof typeof fontFiles =>
  bold ? 'InterBold' : 'InterRegular';
