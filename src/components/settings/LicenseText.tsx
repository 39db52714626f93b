import { type ReactElement, useState } from 'react';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Typography } from '@/components/Typography';

interface LicenseTextProps {
  title: string;
  subject: string;
  text: string;
}

/** A row that expands to a license whose text must ship with the app. */
export const LicenseText = ({ title, subject, text }: LicenseTextProps): ReactElement => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        title={title}
        subtitle={subject}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Typography variant="detail" color="muted" className="px-4 pb-4">
          {text}
        </Typography>
      )}
    </>
  );
};
