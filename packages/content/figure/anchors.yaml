# Anchor positions. A name under `paired` also yields left-<name> and right-<name>.
paired:
  [eye, ear, cheek, temple, breast, ribs, armpit, flank, hip, groin, upper-abdomen, lower-abdomen]
# Relative to the centre of the head.
head:
  {
    head: [0, -26],
    scalp: [0, -46],
    hair: [18, -44],
    ear: [-41, 7],
    temple: [-32, -12],
    above-head: [0, -80],
  }
# Relative to the centre of the face, which is offset in the side view.
face:
  {
    face: [0, 10],
    forehead: [0, -20],
    eyebrow: [-16, -11],
    eye: [-16, 3],
    nose: [0, 15],
    cheek: [-25, 19],
    mouth: [0, 29],
    lip: [0, 29],
    tongue: [0, 35],
    jaw: [-24, 35],
    chin: [0, 42],
  }
# Relative to the pelvis: the position in the front view, then in the side view.
torso:
  neck: [[0, -111], [2, -112]]
  throat: [[0, -108], [10, -110]]
  nape: [[-10, -114], [-11, -114]]
  collarbone: [[22, -101], [20, -101]]
  chest: [[0, -74], [18, -74]]
  heart: [[11, -72], [22, -72]]
  breast: [[20, -70], [26, -70]]
  nipple: [[20, -68], [29, -68]]
  ribs: [[26, -54], [12, -54]]
  armpit: [[35, -72], [-6, -72]]
  upper-abdomen: [[14, -45], [22, -45]]
  abdomen: [[0, -30], [18, -30]]
  navel: [[0, -26], [28, -26]]
  lower-abdomen: [[15, -15], [22, -14]]
  flank: [[35, -34], [-10, -34]]
  waist: [[38, -26], [0, -26]]
  trunk: [[0, -52], [0, -52]]
  pelvis: [[0, -6], [12, -4]]
  groin: [[13, 12], [22, 10]]
  hip: [[-37, -4], [-10, 0]]
  back: [[0, -64], [-28, -64]]
  spine: [[0, -50], [-28, -50]]
  lower-back: [[0, -24], [-29, -24]]
  sacrum: [[0, 0], [-31, -2]]
  buttock: [[20, 14], [-27, 12]]
