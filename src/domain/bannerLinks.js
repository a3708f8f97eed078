// A tap on a system notification delivers only its link, so the link names the notice.
const SEQUENCE_PARAMETER = '?notice=';

export const buildBannerLink = ({link, sequence}) =>
  `${link || 'notifications'}${SEQUENCE_PARAMETER}${sequence}`;

/** Returns the `target` to open, and the notice's `sequence` if `link` names one. */
export const parseBannerLink = link => {
  const [target, sequence] = link.split(SEQUENCE_PARAMETER);
  return {target, sequence: sequence && Number(sequence)};
};
