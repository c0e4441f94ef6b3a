/* Subsets. Inter's also holds ₦ and the letters of Yoruba, Igbo and Hausa. */
@font-face {
  font-family: 'DM Sans';
  src: url('../../fonts/dm-sans-regular.woff2');
  font-display: swap;
}
@font-face {
  font-family: 'DM Sans';
  src: url('../../fonts/dm-sans-bold.woff2');
  font-weight: 700;
  font-display: swap;
}
@font-face {
  font-family: Inter;
  src: url('../../fonts/inter-regular.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter;
  src: url('../../fonts/inter-bold.woff2');
  font-weight: 700;
  font-display: swap;
}
