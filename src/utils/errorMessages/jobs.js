export default {
  position_unavailable:
    'Your phone can’t tell exactly where you are. Step outside, then try again.',
};
