import {colors, fonts} from '../../constants/theme';

export const CHART_HEIGHT = 168;

export const chartTheme = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.divider,
  axis: colors.divider,
  text: colors.secondary,
  mutedText: colors.secondary,
  typography: {fontFamily: fonts.regular, axisLabelSize: 12},
};
