# Arm positions that replace those of a pose. Fields and coordinate frames: docs/figures.md.
rest: {}
head:
  {
    tilt: -6,
    right: { elbow: [-84, -120], palm: [-42, -22], on: head, shape: flat, angle: 35, flip: true },
  }
both-head:
  right: { elbow: [-82, -112], palm: [-44, -12], on: head, shape: flat, angle: 20 }
  left: mirror
forehead:
  { tilt: -5, right: { elbow: [-80, -134], palm: [-20, -22], on: head, shape: flat, angle: 72 } }
eye: { tilt: -4, right: { elbow: [-58, -82], palm: [-20, 12], on: head, shape: flat, angle: 18 } }
ear: { tilt: -7, right: { elbow: [-76, -88], palm: [-45, 15], on: head, shape: flat, angle: 5 } }
both-ears:
  right: { elbow: [-76, -88], palm: [-45, 15], on: head, shape: flat, angle: 5 }
  left: mirror
nose: { right: { elbow: [-66, -72], palm: [-29, 29], on: head, shape: point, angle: 62 } }
mouth: { tilt: -3, right: { elbow: [-52, -70], palm: [-8, 33], on: head, shape: flat, angle: 62 } }
cheek: { tilt: -8, right: { elbow: [-54, -66], palm: [-31, 30], on: head, shape: flat, angle: -4 } }
chin: { tilt: -6, right: { elbow: [-48, -54], palm: [-10, 51], on: head, shape: fist, angle: 25 } }
cover-face:
  right: { elbow: [-42, -66], palm: [-18, 19], on: head, shape: flat, angle: 8 }
  left: mirror
hush: { right: { elbow: [-50, -58], palm: [-8, 49], on: head, shape: point, angle: 0, flip: true } }
throat: { right: { elbow: [-54, -56], palm: [-7, -101], on: torso, shape: flat, angle: 62 } }
choke:
  right: { elbow: [-62, -60], palm: [-9, -100], on: torso, shape: flat, angle: 62 }
  left: mirror
neck:
  { tilt: 7, right: { elbow: [-56, -52], palm: [-23, -107], on: torso, shape: flat, angle: 45 } }
chest: { right: { elbow: [-55, -40], palm: [0, -70], on: torso, shape: open, angle: 62 } }
both-chest:
  right: { elbow: [-57, -40], palm: [-6, -74], on: torso, shape: flat, angle: 58 }
  left: { elbow: [57, -38], palm: [7, -66], on: torso, shape: flat, angle: -62 }
abdomen: { right: { elbow: [-64, -46], palm: [-8, -33], on: torso, shape: open, angle: 96 } }
both-abdomen:
  right: { elbow: [-66, -48], palm: [-16, -44], on: torso, shape: flat, angle: 96 }
  left: { elbow: [66, -44], palm: [16, -23], on: torso, shape: flat, angle: -100 }
back: { pose: stoop, right: { elbow: [-104, -68], palm: [-56, -34], shape: open, angle: 128 } }
shoulder:
  { tilt: 6, right: { elbow: [-28, -46], palm: [30, -90], on: torso, shape: flat, angle: 55 } }
arm: { right: { elbow: [-36, -38], palm: [34, -60], on: torso, shape: flat, angle: 78 } }
elbow:
  right: { elbow: [-38, -36], palm: [34, -36], on: torso, shape: flat, angle: 90 }
  left: { elbow: [52, -40], palm: [78, -92], shape: fist }
wrist:
  right: { elbow: [-50, -38], palm: [10, -48], on: torso, shape: relaxed, angle: 65 }
  left: { elbow: [56, -38], palm: [6, -72], on: torso, shape: relaxed }
hip: { right: { elbow: [-76, -54], palm: [-36, -26], shape: flat, angle: 130 } }
hips:
  right: { elbow: [-78, -56], palm: [-40, -26], shape: fist }
  left: mirror
point: { left: { elbow: [64, -48], palm: [108, -84], shape: point, angle: 68, flip: true } }
point-up:
  left: { elbow: [62, -50], palm: [80, -105], shape: index-up, angle: 22, flip: true, scale: 1.15 }
point-self: { right: { elbow: [-64, -42], palm: [-22, -62], on: torso, shape: point, angle: 68 } }
wave: { tilt: -4, left: { elbow: [78, -66], palm: [90, -126], shape: open, angle: 16, flip: true } }
raise: { left: { elbow: [74, -132], palm: [84, -190], shape: open, flip: true } }
stop:
  { left: { elbow: [60, -48], palm: [80, -100], shape: open, angle: 0, flip: true, scale: 1.35 } }
thumbs-up:
  {
    tilt: -4,
    left: { elbow: [56, -44], palm: [94, -78], shape: thumb, angle: 82, flip: true, scale: 1.25 },
  }
thumbs-down: { left: { elbow: [60, -50], palm: [100, -76], shape: thumb, angle: 88, scale: 1.25 } }
fist: { left: { elbow: [74, -58], palm: [78, -114], shape: fist, flip: true, scale: 1.15 } }
flex: { left: { elbow: [92, -86], palm: [82, -142], shape: fist, angle: -35, flip: true } }
shrug:
  tilt: 8
  right: { elbow: [-56, -48], palm: [-90, -86], shape: cupped, angle: -78, flip: true }
  left: mirror
offer:
  {
    left: { elbow: [54, -42], palm: [104, -62], shape: cupped, angle: 88, flip: true },
    held: [112, -88],
  }
explain:
  { tilt: 3, left: { elbow: [56, -42], palm: [88, -84], shape: open, angle: 48, flip: true } }
hold:
  {
    left: { elbow: [56, -40], palm: [86, -80], shape: fist, angle: 45, flip: true },
    held: [92, -98],
  }
hold-both:
  right: { elbow: [-56, -38], palm: [-22, -44], on: torso, shape: relaxed, angle: 65 }
  left: mirror
  held: [0, -58]
pinch:
  left: { elbow: [58, -42], palm: [108, -72], shape: pinch, angle: 52, scale: 1.1 }
  held: [134, -94]
drink: { tilt: -5, left: { elbow: [64, -60], palm: [44, 52], on: head, shape: glass, angle: -52 } }
eat: { left: { elbow: [66, -56], palm: [52, 52], on: head, shape: spoon, angle: -14, flip: true } }
write:
  tilt: 5
  props: [clipboard]
  right: { elbow: [-56, -38], palm: [-14, -44], on: torso, shape: pen, angle: 75 }
  left: { elbow: [58, -38], palm: [42, -36], on: torso, shape: fist, angle: -70 }
read:
  tilt: 4
  props: [leaflet]
  right: { elbow: [-58, -36], palm: [-38, -44], on: torso, shape: fist, angle: 55 }
  left: mirror
phone: { tilt: -7, right: { elbow: [-62, -66], palm: [-47, 32], on: head, shape: phone, angle: 4 } }
arm-out: { left: { elbow: [80, -60], palm: [136, -48], shape: relaxed, flip: true } }
show-arm:
  defaultFor: [arm-bandage, arm-cast, wristband]
  left: { elbow: [58, -40], palm: [96, -90], shape: relaxed, flip: true }
cradle-bump:
  defaultFor: [pregnant]
  pose: stand-side
  tilt: 5
  right: { elbow: [-46, -40], palm: [38, -34], on: torso, shape: flat, angle: 84, scale: 0.85 }
arms-out:
  right: { elbow: [-92, -88], palm: [-150, -90], shape: open, flip: true }
  left: mirror
arms-up:
  right: { elbow: [-76, -128], palm: [-84, -188], shape: open, flip: true }
  left: mirror
crossed:
  right: { elbow: [-48, -40], palm: [28, -56], on: torso, shape: relaxed, angle: 68 }
  left: { elbow: [48, -40], palm: [-24, -42], on: torso, shape: fist }
hug-self:
  tilt: 4
  right: { elbow: [-34, -42], palm: [32, -74], on: torso, shape: flat }
  left: mirror
clasp:
  right: { elbow: [-52, -40], palm: [-7, -74], on: torso, shape: cupped, angle: 12, flip: true }
  left: mirror
scratch:
  right: { elbow: [-44, -40], palm: [26, -52], on: torso, shape: open, angle: 92 }
  left: { elbow: [54, -40], palm: [-4, -26], on: torso }
sling:
  {
    defaultFor: [sling],
    overridesPose: true,
    right: { elbow: [-48, -42], palm: [20, -56], on: torso, angle: 84 },
  }
