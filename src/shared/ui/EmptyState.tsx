import type {PropsWithChildren, ReactNode} from 'react';
import {Card} from './Card';
import {Illustration, type IllustrationProps} from './Illustration';
import {Text} from './Text';

type EmptyStateProps = PropsWithChildren<
  IllustrationProps & {title: string; message?: string}
>;

/** An empty, failed or denied state. Its child is the button that leads out of it. */
export const EmptyState = ({
  icon,
  color,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode => (
  <Card>
    <Illustration icon={icon} color={color} />
    <Text role="heading" variant="heading" align="center">
      {title}
    </Text>
    {message ? (
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    ) : null}
    {children}
  </Card>
);
