import { Spinner } from './Spinner';
import { Box } from './Stacks';

export function LoadingState() {
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" padding={32}>
      <Spinner size="large" />
    </Box>
  );
}
