import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, space, radius, size, column }) => ({
  besideSidebar: { marginStart: size.sidebar },
  column: { ...column, flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  fixedPanel: { maxHeight: '100%' },
  head: {
    paddingTop: space.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
    opacity: 0.4,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.gutter,
    paddingEnd: space.xs,
  },
  title: { flex: 1 },
  body: { flex: 1, backgroundColor: colors.background },
}));
