import { Fragment } from 'react';
import { Heading } from '../../ui/Heading';
import { Page } from '../../ui/Page';
import { PRIVACY_POLICY } from './legal';
import { Paragraph } from './Paragraph';

export function PrivacyScreen() {
  return (
    <Page title="Privacy policy">
      {PRIVACY_POLICY.map(({ heading, paragraphs }) => (
        <Fragment key={heading}>
          {heading !== '' && <Heading>{heading}</Heading>}
          {paragraphs.map((text) => (
            <Paragraph key={text}>{text}</Paragraph>
          ))}
        </Fragment>
      ))}
    </Page>
  );
}
