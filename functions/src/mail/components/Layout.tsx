import type {ReactNode} from 'react';
import {Body, Column, Container, Head, Html, Img, Preview, Row, Section, Text} from 'react-email';
import {getImageSource, type Logo} from '../images';
import {BrandPaletteContext, COLORS, FONT_FAMILY, RESPONSIVE_CSS, TEXT_STYLES, getBrandPalette} from './theme';

interface LayoutProps {
  name: string;
  brandColor: string;
  logo: Logo | null;
  preview: string;
  children: ReactNode;
}

function LogoColumn({logo: {image, width, height}}: {logo: Logo}) {
  return (
    <Column style={{width, paddingRight: 12}}>
      <Img src={getImageSource(image)} width={width} height={height} style={{borderRadius: 8}} />
    </Column>
  );
}

export function Layout({name, brandColor, logo, preview, children}: LayoutProps) {
  const palette = getBrandPalette(brandColor);
  return (
    <Html lang="en">
      <Head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light only" />
        <meta name="format-detection" content="telephone=no, date=no, address=no" />
        <style>{RESPONSIVE_CSS}</style>
      </Head>
      <Body
        style={{
          margin: 0,
          padding: '12px 10px 24px',
          backgroundColor: COLORS.page,
          color: COLORS.text,
          fontFamily: FONT_FAMILY,
          wordBreak: 'break-word',
        }}
      >
        <Preview>{preview}</Preview>
        <Container style={{maxWidth: 520}}>
          <Section style={{padding: '12px 16px', borderRadius: '16px 16px 0 0', backgroundColor: palette.fill}}>
            <Row>
              {logo && <LogoColumn logo={logo} />}
              <Column>
                <Text style={{...TEXT_STYLES.title, fontSize: 17, color: palette.textOnFill}}>{name}</Text>
              </Column>
            </Row>
          </Section>
          <Section style={{padding: '18px 16px', borderRadius: '0 0 16px 16px', backgroundColor: COLORS.card}}>
            <BrandPaletteContext value={palette}>{children}</BrandPaletteContext>
          </Section>
          <Text style={{...TEXT_STYLES.caption, margin: '14px 0 0', textAlign: 'center'}}>Sent with Postnook</Text>
        </Container>
      </Body>
    </Html>
  );
}
