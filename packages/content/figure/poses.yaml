# Joint positions relative to the pelvis, with y pointing down. Fields: docs/figures.md.
stand: &stand
  view: front
  right: { elbow: [-49, -38], palm: [-57, 21] }
  left: mirror
  rightLeg: { knee: [-21, 68], ankle: [-22, 132] }
  leftLeg: mirror
stand-side: &stand-side
  right: { elbow: [-20, -37], palm: [-8, 22] }
  left: { elbow: [4, -38], palm: [8, 16], flip: true }
  rightLeg: { knee: [-8, 68], ankle: [-14, 132] }
  leftLeg: { knee: [17, 68], ankle: [16, 132] }
stoop:
  {
    <<: *stand-side,
    lean: 14,
    tilt: -10,
    right: { elbow: [6, -38], palm: [18, 20] },
    left: { elbow: [44, -32], palm: [52, 26] },
  }
stand-back: { <<: *stand, view: back }
anatomical:
  <<: *stand
  right: { elbow: [-60, -41], palm: [-82, 14], shape: open, flip: true }
  rightLeg: { knee: [-25, 68], ankle: [-29, 132] }
on-scales: { <<: *stand, rightLeg: { knee: [-21, 65], ankle: [-22, 126] }, props: [scales] }
walk: &walk
  lean: 3
  right: { elbow: [-34, -42], palm: [-38, 16] }
  left: { elbow: [40, -42], palm: [80, -4], flip: true }
  rightLeg: { knee: [24, 62], ankle: [44, 124], foot: -14 }
  leftLeg: { knee: [-8, 66], ankle: [-48, 116], foot: 28 }
walk-drip:
  { <<: *walk, left: { elbow: [44, -44], palm: [92, -62], shape: fist }, props: [drip-stand] }
run:
  lean: 14
  tilt: -8
  right: { elbow: [-42, -70], palm: [-30, -18], shape: fist }
  left: { elbow: [68, -46], palm: [112, -80], shape: fist, flip: true }
  rightLeg: { knee: [56, 32], ankle: [48, 96], foot: 8 }
  leftLeg: { knee: [-24, 62], ankle: [-88, 62], foot: 85 }
limp:
  face: wince
  lean: 14
  right: { elbow: [0, -38], palm: [18, 20], shape: flat }
  left: { elbow: [72, -50], palm: [118, -30], shape: open }
  rightLeg: { knee: [28, 58], ankle: [-8, 112], foot: 40 }
  leftLeg: { knee: [26, 66], ankle: [34, 130] }
shuffle:
  lean: 26
  tilt: -14
  right: { elbow: [20, -32], palm: [72, -12] }
  left: { elbow: [58, -28], palm: [104, -20] }
  rightLeg: { knee: [10, 64], ankle: [-16, 124] }
  leftLeg: { knee: [34, 62], ankle: [22, 124] }
unsteady:
  face: worried
  view: front
  lean: -12
  tilt: -6
  right: { elbow: [-102, -54], palm: [-152, -70], shape: open, flip: true }
  left: { elbow: [70, -104], palm: [116, -140], shape: open, flip: true }
  rightLeg: { knee: [-16, 68], ankle: [-24, 132] }
  leftLeg: { knee: [42, 58], ankle: [76, 110], foot: -22 }
climb:
  <<: *walk
  lean: 10
  rightLeg: { knee: [54, 32], ankle: [56, 95] }
  leftLeg: { knee: [2, 68], ankle: [-14, 132] }
  props: [stairs]
sit: &sit
  right: { elbow: [-12, -38], palm: [40, -18], angle: 100 }
  left: { elbow: [30, -42], palm: [72, -22], angle: 105 }
  rightLeg: { knee: [62, 6], ankle: [60, 77] }
  leftLeg: { knee: [82, 2], ankle: [90, 75] }
  props: [chair]
sit-desk:
  <<: *sit
  right: { elbow: [14, -48], palm: [74, -50] }
  left: { elbow: [50, -52], palm: [106, -52] }
  props: [chair, desk]
sit-toilet: { <<: *sit, props: [toilet] }
sit-bed-edge:
  view: front
  right: { elbow: [-56, -42], palm: [-32, 8] }
  left: mirror
  rightLeg: { knee: [-25, 28], ankle: [-22, 90] }
  leftLeg: mirror
  props: [bed-edge]
lean-forward:
  <<: *sit
  lean: 26
  tilt: -16
  right: { elbow: [16, -40], palm: [62, -12] }
  left: { elbow: [66, -42], palm: [90, -10] }
slump:
  <<: *sit
  face: tired
  lean: 12
  tilt: 24
  right: { elbow: [8, -36], palm: [10, 24] }
sit-to-stand:
  lean: 34
  tilt: -24
  right: { elbow: [62, -36], palm: [120, -32] }
  left: { elbow: [98, -44], palm: [150, -52] }
  rightLeg: { knee: [48, 40], ankle: [34, 103] }
  leftLeg: { knee: [68, 38], ankle: [62, 103] }
  props: [chair]
  propOffset: [-34, 26]
bend:
  lean: 62
  tilt: -26
  right: { elbow: [80, 2], palm: [90, 60] }
  left: { elbow: [104, 16], palm: [116, 70] }
  rightLeg: { knee: [4, 66], ankle: [-8, 130] }
  leftLeg: { knee: [24, 66], ankle: [20, 130] }
doubled-over:
  face: pain
  lean: 42
  tilt: -10
  right: { elbow: [4, -44], palm: [42, -10], shape: flat, angle: 115 }
  left: { elbow: [74, -6], palm: [54, 42] }
  rightLeg: { knee: [22, 60], ankle: [-6, 120] }
  leftLeg: { knee: [44, 60], ankle: [26, 120] }
kneel: &kneel
  right: { elbow: [-8, -38], palm: [40, -8] }
  left: { elbow: [40, -44], palm: [78, -12] }
  rightLeg: { knee: [-4, 70], ankle: [-68, 72], foot: 150 }
  leftLeg: { knee: [74, 8], ankle: [72, 71] }
squat:
  lean: 24
  tilt: -18
  right: { elbow: [70, -60], palm: [128, -66], shape: flat }
  left: { elbow: [98, -74], palm: [150, -84], shape: flat }
  rightLeg: { knee: [56, 10], ankle: [24, 66] }
  leftLeg: { knee: [76, 6], ankle: [54, 66] }
push:
  lean: 18
  tilt: -12
  right: { elbow: [44, -46], palm: [102, -42], shape: fist }
  left: { elbow: [72, -52], palm: [122, -52], shape: fist }
  rightLeg: { knee: [30, 58], ankle: [28, 122] }
  leftLeg: { knee: [-16, 62], ankle: [-60, 110], foot: 28 }
reach:
  <<: *stand-side
  lean: 8
  tilt: -14
  left: { elbow: [76, -116], palm: [118, -158], shape: open, flip: true }
  rightLeg: { knee: [-14, 66], ankle: [-38, 122], foot: 28 }
support:
  <<: *stand-side
  lean: 12
  right: { elbow: [28, -42], palm: [88, -38], shape: cupped, angle: 90 }
  left: { elbow: [84, -72], palm: [138, -88], shape: flat, flip: true }
  leftLeg: { knee: [32, 66], ankle: [32, 132] }
stretch:
  view: front
  lean: 14
  right: { elbow: [-38, -158], palm: [-8, -218], shape: flat, angle: 55 }
  left: { elbow: [92, -40], palm: [46, -10], shape: fist }
  rightLeg: { knee: [-34, 66], ankle: [-46, 128] }
  leftLeg: mirror
buckle:
  face: scared
  lean: 10
  tilt: 6
  right: { elbow: [-44, -70], palm: [-96, -94], shape: open, flip: true }
  left: { elbow: [72, -74], palm: [124, -100], shape: open, flip: true }
  rightLeg: { knee: [56, 38], ankle: [12, 88], foot: 24 }
  leftLeg: { knee: [8, 58], ankle: [-48, 88], foot: 26 }
stumble:
  face: surprised
  lean: 38
  tilt: -28
  right: { elbow: [70, -32], palm: [128, -18], shape: open }
  left: { elbow: [120, -62], palm: [172, -84], shape: open, flip: true }
  rightLeg: { knee: [44, 48], ankle: [30, 114] }
  leftLeg: { knee: [-36, 54], ankle: [-94, 76], foot: 70 }
  props: [obstacle]
fall:
  face: scared
  lean: -42
  tilt: 14
  right: { elbow: [-112, -28], palm: [-134, 26], shape: open }
  left: { elbow: [-10, -112], palm: [4, -168], shape: open, flip: true }
  rightLeg: { knee: [54, 36], ankle: [94, 86], foot: -30 }
  leftLeg: { knee: [68, -28], ankle: [130, -8], foot: -62 }
on-floor:
  face: wince
  lean: -26
  tilt: 18
  right: { elbow: [-72, -28], palm: [-92, 18], shape: flat, angle: -105 }
  left: { elbow: [12, -56], palm: [60, -54] }
  rightLeg: { knee: [62, 10], ankle: [126, 14], foot: -68 }
  leftLeg: { knee: [60, -38], ankle: [96, 10] }
huddle:
  face: sad
  lean: 10
  tilt: 14
  right: { elbow: [26, -48], palm: [76, -32] }
  left: { elbow: [66, -62], palm: [84, -34] }
  rightLeg: { knee: [52, -42], ankle: [70, 10] }
  leftLeg: { knee: [68, -44], ankle: [94, 10] }
supine: &lying
  props: [bed]
  lean: -90
  tilt: 16
  right: { elbow: [-38, 18], palm: [20, 14] }
  left: { elbow: [-40, -12], palm: [10, -8] }
  rightLeg: { knee: [68, 11], ankle: [132, 17], foot: -76 }
  leftLeg: { knee: [66, -4], ankle: [126, 6], foot: -84 }
collapsed:
  face: unconscious
  lean: -88
  tilt: -6
  right: { elbow: [-62, 52], palm: [-4, 62], shape: open }
  left: { elbow: [-92, -62], palm: [-144, -76], shape: open }
  rightLeg: { knee: [66, 24], ankle: [130, 34], foot: -50 }
  leftLeg: { knee: [58, -36], ankle: [112, -4], foot: -30 }
  props: [floor-shadow]
prone:
  face: calm
  lean: 90
  tilt: -30
  right: { elbow: [138, 22], palm: [196, 22], shape: flat }
  left: { elbow: [40, 14], palm: [-10, 14] }
  rightLeg: { knee: [-68, 13], ankle: [-130, 6], foot: 128 }
  leftLeg: { knee: [-64, 10], ankle: [-122, -12], foot: 135 }
  props: [couch]
  propOffset: [48, 0]
on-side:
  face: calm
  lean: 88
  tilt: -16
  right: { elbow: [52, 22], palm: [100, 44], shape: flat }
  left: { elbow: [96, 30], palm: [146, 32] }
  rightLeg: { knee: [-40, 30], ankle: [-100, 4], foot: 105 }
  leftLeg: { knee: [-62, 28], ankle: [-124, 14], foot: 105 }
  props: [wide-bed]
recovery:
  face: unconscious
  lean: 90
  tilt: -18
  right: { elbow: [84, 46], palm: [144, 42], shape: flat }
  left: { elbow: [108, 74], palm: [168, 78], shape: open }
  rightLeg: { knee: [-18, 56], ankle: [-80, 42], foot: 100 }
  leftLeg: { knee: [-70, 6], ankle: [-134, 4], foot: 115 }
  props: [wide-mat]
leg-raise:
  <<: *lying
  rightLeg: { knee: [52, -38], ankle: [100, -80], foot: -125 }
  leftLeg: { knee: [68, 11], ankle: [132, 17], foot: -80 }
  props: [mat]
trendelenburg:
  lean: -105
  tilt: 16
  right: { elbow: [-32, 27], palm: [23, 8] }
  left: { elbow: [-42, -1], palm: [8, -10] }
  rightLeg: { knee: [69, -7], ankle: [132, -18], foot: -91 }
  leftLeg: { knee: [63, -21], ankle: [123, -27], foot: -99 }
  props: [tilted-table]
lithotomy:
  <<: *lying
  right: { elbow: [-58, 20], palm: [-40, -16] }
  rightLeg: { knee: [22, -60], ankle: [88, -60], foot: -75 }
  leftLeg: { knee: [10, -72], ankle: [74, -78], foot: -80 }
  props: [stirrups]
on-stretcher: { <<: *lying, props: [stretcher, blanket] }
in-bed:
  {
    <<: *lying,
    tilt: 28,
    right: { elbow: [-42, 12], palm: [10, -14] },
    legsCovered: true,
    props: [bed, blanket],
  }
propped-up:
  lean: -38
  tilt: 18
  right: { elbow: [-44, -12], palm: [14, -14] }
  left: { elbow: [-6, -50], palm: [44, -42] }
  rightLeg: { knee: [68, 0], ankle: [132, 10] }
  leftLeg: { knee: [66, -10], ankle: [126, 6] }
  legsCovered: true
  props: [raised-bed, lap-blanket]
sit-in-bed:
  <<: *stand
  right: { elbow: [-56, -42], palm: [-30, -8], shape: flat }
  legsCovered: true
  props: [bed-front]
wheelchair:
  <<: *sit
  right: { elbow: [-18, -42], palm: [38, -38] }
  rightLeg: { knee: [62, 2], ankle: [80, 60] }
  leftLeg: { knee: [76, -2], ankle: [96, 58] }
  props: [wheelchair]
frame:
  lean: 14
  tilt: -8
  right: { elbow: [32, -44], palm: [86, -16], shape: fist }
  left: { elbow: [62, -46], palm: [108, -22], shape: fist }
  rightLeg: { knee: [-4, 68], ankle: [-26, 131] }
  leftLeg: { knee: [28, 66], ankle: [22, 132] }
  props: [frame]
stick:
  <<: *stand-side
  lean: 8
  right: { elbow: [12, -42], palm: [62, -17], shape: fist }
  left: { elbow: [24, -38], palm: [26, 16] }
  props: [stick]
crutches:
  view: front
  right: { elbow: [-68, -48], palm: [-63, 2], shape: fist }
  left: mirror
  rightLeg: { knee: [-18, 68], ankle: [-16, 132] }
  leftLeg: { knee: [26, 56], ankle: [32, 110], foot: 14 }
  props: [crutches]
grab-rail:
  <<: *stand-side
  lean: 6
  right: { elbow: [28, -50], palm: [92, -62], shape: fist }
  left: { elbow: [62, -70], palm: [108, -100], shape: fist }
  props: [rail]
cpr:
  face: serious
  view: front
  tilt: 4
  right: { elbow: [-23, -32], palm: [-2, 32], shape: flat, angle: 140 }
  left: mirror
  rightLeg: { knee: [-28, 56], ankle: [-22, 56] }
  leftLeg: mirror
  props: [casualty]
