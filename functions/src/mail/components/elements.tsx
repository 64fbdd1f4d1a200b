import {Fragment, type ReactNode} from 'react';
import {Button, Heading, Hr, Link, Section, Text} from 'react-email';
import {COLORS, COMPACT_CLASS_NAME, TEXT_STYLES, useBrandPalette} from './theme';

interface ParentProps {
  children: ReactNode;
}

interface LinkProps extends ParentProps {
  /** Absent in the branding test, whose links lead nowhere. */
  href: string | undefined;
}

export function Title({children}: ParentProps) {
  return <Heading style={TEXT_STYLES.heading}>{children}</Heading>;
}

export function Paragraph({children}: ParentProps) {
  return <Text style={TEXT_STYLES.body}>{children}</Text>;
}

export function Caption({children}: ParentProps) {
  return (
    <Text className={COMPACT_CLASS_NAME} style={TEXT_STYLES.caption}>
      {children}
    </Text>
  );
}

/** Keeps the line breaks of users' text. Not every mail client supports `white-space`. */
export function MultilineText({text}: {text: string}) {
  return text.split(/\r\n|\r|\n/).map((line, index) => (
    <Fragment key={index}>
      {index > 0 && <br />}
      {line}
    </Fragment>
  ));
}

export function Divider() {
  return <Hr style={{margin: '14px 0', borderTop: `1px solid ${COLORS.border}`}} />;
}

export function Footnote({children}: ParentProps) {
  return (
    <>
      <Divider />
      <Caption>{children}</Caption>
    </>
  );
}

export function Panel({children}: ParentProps) {
  return (
    <Section style={{margin: '0 0 16px', padding: 12, borderRadius: 16, backgroundColor: COLORS.page}}>
      {children}
    </Section>
  );
}

/** A panel of labelled values. A row without a value is left out. */
export function DetailsPanel({details}: {details: [label: string, value: string | null][]}) {
  return (
    <Panel>
      {details.map(
        ([label, value]) =>
          value && (
            <Section key={label} style={{padding: 4}}>
              <Caption>{label}</Caption>
              <Text style={TEXT_STYLES.title}>
                <MultilineText text={value} />
              </Text>
            </Section>
          ),
      )}
    </Panel>
  );
}

export function TextLink({href, children}: LinkProps) {
  const {link} = useBrandPalette();
  return (
    <Link href={href} style={{color: link, fontWeight: 700, textDecorationLine: 'underline'}}>
      {children}
    </Link>
  );
}

const BUTTON_STYLE = {display: 'block', borderRadius: 12, fontWeight: 700, textAlign: 'center'} as const;

export function PrimaryButton({href, children}: LinkProps) {
  const {fill, textOnFill, link} = useBrandPalette();
  const colors = {backgroundColor: fill, color: textOnFill, border: `1px solid ${link}`};
  return (
    <Button href={href} style={{...BUTTON_STYLE, ...colors, padding: '14px 16px', fontSize: 16}}>
      {children}
    </Button>
  );
}

export function OutlineButton({href, children}: LinkProps) {
  const {link} = useBrandPalette();
  const colors = {color: link, border: `1px solid ${link}`};
  return (
    <Button
      href={href}
      className={COMPACT_CLASS_NAME}
      style={{...BUTTON_STYLE, ...colors, padding: '14px 2px', fontSize: 13, whiteSpace: 'nowrap'}}
    >
      {children}
    </Button>
  );
}
