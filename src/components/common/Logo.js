import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '~theme';

const Logo = ({size}) => {
  const {accent, onAccent} = useTheme().colors;

  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={accent} />
      <Path
        d="M24 20v52a4 4 0 0 0 4 4h48c2.7 0 4-3.2 2.1-5.1L29.1 17.9C27.2 16 24 17.3 24 20z"
        fill={onAccent}
      />
      <Path
        d="M38 46v16h15z"
        fill={accent}
        stroke={accent}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path
        d="M24 34h5M24 44h5M24 54h5M24 64h5"
        stroke={accent}
        strokeWidth={2.5}
      />
    </Svg>
  );
};

export default Logo;
