import {useRef, useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Button, Logo, Row, Screen, Text} from '../../components';
import {introStrings as strings} from '../../constants/strings/intro';
import {tw} from '../../constants/theme';
import {useStores} from '../../hooks/useStores';
import {CollectArtwork} from './CollectArtwork';
import {MonitorArtwork} from './MonitorArtwork';
import {SellArtwork} from './SellArtwork';

const slides = [
  {...strings.sell, Artwork: SellArtwork},
  {...strings.collect, Artwork: CollectArtwork},
  {...strings.monitor, Artwork: MonitorArtwork},
];

function Slide({title, message, Artwork, width, isActive}) {
  return (
    <View
      aria-hidden={!isActive}
      style={[tw`grow justify-center gap-2 px-6`, {width}]}>
      <View style={tw`shrink h-80 mb-4`}>
        <Artwork />
      </View>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center" style={tw`min-h-18`}>
        {message}
      </Text>
    </View>
  );
}

function PageDots({activeIndex}) {
  return (
    <Row
      gap={1.5}
      accessible
      role="img"
      aria-label={strings.position(activeIndex + 1, slides.length)}
      style={tw`self-center py-4`}>
      {slides.map((slide, index) => (
        <View
          key={slide.title}
          style={tw.style(
            'h-2 rounded-full',
            index === activeIndex ? 'w-6 bg-brand' : 'w-2 bg-bar',
          )}
        />
      ))}
    </Row>
  );
}

export function IntroScreen() {
  const {session} = useStores();
  const {width} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef(null);
  const [activeIndex, setActiveIndex] = useState(0);
  const isLastSlide = activeIndex === slides.length - 1;

  const finishIntro = () => session.markIntroSeen();

  function showNextSlide() {
    pagerRef.current.scrollTo({
      x: (activeIndex + 1) * width,
      animated: !isMotionReduced,
    });
  }

  return (
    <Screen isScrollable={false}>
      <Row isSpread style={tw`pl-4 pr-2 pt-2`}>
        <Logo size={32} />
        <Button
          variant="link"
          size="small"
          label={strings.skip}
          onPress={finishIntro}
        />
      </Row>
      <ScrollView
        ref={pagerRef}
        testID="intro-pager"
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event =>
          setActiveIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }>
        {slides.map((slide, index) => (
          <Slide
            key={slide.title}
            {...slide}
            width={width}
            isActive={index === activeIndex}
          />
        ))}
      </ScrollView>
      <PageDots activeIndex={activeIndex} />
      <Button
        label={isLastSlide ? strings.start : strings.next}
        onPress={isLastSlide ? finishIntro : showNextSlide}
        style={tw`m-4`}
      />
    </Screen>
  );
}
