import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space }) => ({
  main: { flexGrow: 1, gap: space.md },
  // The room above the form takes no account of the form's height, so that the controls hold
  // still when an error or a hint appears.
  hero: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingVertical: space.lg,
  },
  name: { marginTop: space.md },
  privacy: { alignSelf: 'center', marginVertical: -space.sm },
  forgot: { alignSelf: 'flex-end', margin: -space.sm },
}));
