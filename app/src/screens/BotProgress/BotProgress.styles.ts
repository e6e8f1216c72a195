import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space }) => ({
  summary: { gap: space.md, paddingBottom: space.md },
  topic: { paddingHorizontal: space.md, paddingTop: space.md },
  topicFoot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginEnd: -space.sm,
  },
}));
