import { Fragment, useState } from 'react';
import { ChevronDown, ChevronUp } from '../../ui/icons';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { colors } from '../../ui/theme';
import { NOTICES } from './legal';
import { Paragraph } from './Paragraph';

/** How many works a closed row names. */
const NAMED = 3;

export function NoticesScreen() {
  const [opened, setOpened] = useState<readonly number[]>([]);
  return (
    <Page title="Third-party notices">
      <Paragraph>This app is built on the work of others, under these licences.</Paragraph>
      {NOTICES.map(({ licence, works, text }, index) => {
        const open = opened.includes(index);
        const names = works.slice(0, NAMED).map(({ name }) => name);
        const rest = works.length > NAMED ? ` and ${works.length - NAMED} more` : '';
        const credits = works.map(({ name, copyright }) => `${name}\n${copyright}`.trim());
        const Chevron = open ? ChevronUp : ChevronDown;
        return (
          <Fragment key={index}>
            <Row
              title={licence}
              detail={names.join(', ') + rest}
              aria-expanded={open}
              trailing={<Chevron size={20} color={colors.muted} />}
              onPress={() =>
                setOpened(open ? opened.filter((i) => i !== index) : [...opened, index])
              }
            />
            {open && <Paragraph variant="caption">{[...credits, text].join('\n\n')}</Paragraph>}
          </Fragment>
        );
      })}
    </Page>
  );
}
