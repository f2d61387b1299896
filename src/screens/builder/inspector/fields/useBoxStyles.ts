import { RADIUS, SIZE, SPACING } from '../../../../config/layout';
import { createStylesHook } from '../../../../context/ThemeContext';

/** For a row that has the outline of a text field but is not one. */
export const useBoxStyles = createStylesHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZE.field,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
  },
  muted: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  correct: { borderColor: colors.success, backgroundColor: colors.successContainer },
  fill: { flex: 1 },
}));
