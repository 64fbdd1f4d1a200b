import {Fragment, type CSSProperties, type ReactNode} from 'react';
import {Column, Heading, Hr, Link, Row, Section, Text} from 'react-email';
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
    // Outlook for Windows paints a background over its element's margin.
    <Section style={{paddingBottom: 16}}>
      <Section style={{padding: 12, borderRadius: 16, backgroundColor: COLORS.page}}>{children}</Section>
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

interface CellButtonProps extends LinkProps {
  padding: string;
  backgroundColor?: string;
  textStyle: CSSProperties;
  className?: string;
}

/** The cell draws the button, because Outlook for Windows applies `display` and `padding` to no link. */
function CellButton({href, padding, backgroundColor, textStyle, className, children}: CellButtonProps) {
  const {link} = useBrandPalette();
  const cellStyle = {backgroundColor, border: `1px solid ${link}`, borderRadius: 12, msoPaddingAlt: padding};
  return (
    <Row>
      <Column align="center" style={cellStyle}>
        <Link
          href={href}
          className={className}
          style={{display: 'block', padding, fontWeight: 700, textDecoration: 'none', ...textStyle}}
        >
          {children}
        </Link>
      </Column>
    </Row>
  );
}

export function PrimaryButton(props: LinkProps) {
  const {fill, textOnFill} = useBrandPalette();
  return (
    <CellButton {...props} padding="14px 16px" backgroundColor={fill} textStyle={{color: textOnFill, fontSize: 16}} />
  );
}

export function OutlineButton(props: LinkProps) {
  const {link} = useBrandPalette();
  return (
    <CellButton
      {...props}
      padding="14px 2px"
      className={COMPACT_CLASS_NAME}
      textStyle={{color: link, fontSize: 13, whiteSpace: 'nowrap'}}
    />
  );
}
