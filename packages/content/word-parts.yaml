# Meanings of the prefixes, roots and suffixes that a card's `wordParts` refers to.
a-: without
an-: without
ante-: before
anti-: against
auto-: self
bi-: two
brady-: slow
contra-: against
de-: away, down
dys-: difficult, abnormal
endo-: inside
epi-: upon
hemi-: half
hyper-: too much
hypo-: too little, under
inter-: between
intra-: within
mal-: bad
micro-: small
multi-: many
neo-: new
olig-: few
ortho-: straight, upright
para-: beside, abnormal
peri-: around
poly-: many
post-: after
pre-: before
re-: again
sub-: under
supra-: above
tachy-: fast
trans-: across
uni-: one
aden-: gland
amnio-: fluid sac
angio-: blood vessel
arteri-: artery
arthr-: joint
bio-: life
bronch-: airway
carcin-: cancer
cardi-: heart
cephal-: head
cerebr-: brain
cervic-: neck
chol-: bile
col-: large bowel
cost-: rib
crani-: skull
cutane-: skin
cyan-: blue
cyst-: bladder, sac
cyt-: cell
dent-: tooth
derm-: skin
electro-: electrical
encephal-: brain
enter-: intestine
erythr-: red
febr-: fever
gastr-: stomach
gingiv-: gums
glyc-: sugar
gynae-: woman
haem-: blood
hepat-: liver
hydr-: water
hyster-: womb
immuno-: body's defences
lact-: milk
lapar-: abdomen
laryng-: voice box
later-: side
leuk-: white
lith-: stone
lymph-: lymph
mamm-: breast
mast-: breast
melan-: black
men-: monthly period
mening-: brain lining
metr-: womb
my-: muscle
myel-: marrow, spinal cord
nas-: nose
nat-: birth
necr-: death
nephr-: kidney
neur-: nerve
noct-: night
odont-: tooth
onc-: tumour
oophor-: ovary
ophthalm-: eye
oste-: bone
ot-: ear
ox-: oxygen
paed-: child
path-: disease
pharmac-: drug
pharyng-: throat
phleb-: vein
photo-: light
pleur-: lung lining
pneum-: lung, air
psych-: mind
pulmon-: lung
pyel-: kidney basin
pyr-: fever
radio-: radiation
ren-: kidney
rhin-: nose
scler-: hard
sept-: infection
somn-: sleep
splen-: spleen
sten-: narrow
therm-: heat
thorac-: chest
thromb-: clot
thyr-: thyroid
tox-: poison
trache-: windpipe
ur-: urine
vas-: vessel
ven-: vein
-aemia: in the blood
-aesthesia: feeling
-algia: pain
-centesis: draining by needle
-ectomy: surgical removal
-emesis: vomiting
-genic: causing
-gram: picture, record
-graphy: recording
-iatry: medical care
-itis: inflammation
-logist: specialist
-logy: study of
-lysis: breaking down
-megaly: enlargement
-meter: measuring device
-oma: tumour, swelling
-opia: vision
-osis: abnormal condition
-ostomy: surgical opening
-otomy: cutting into
-paresis: weakness
-partum: childbirth
-pathy: disease
-penia: shortage
-phagia: swallowing
-phasia: speech
-phobia: fear, intolerance
-plasty: surgical repair
-plegia: paralysis
-pnoea: breathing
-ptysis: spitting
-rrhage: heavy flow
-rrhoea: flow
-scope: viewing instrument
-scopy: looking inside
-stasis: stopping
-tension: pressure
-therapy: treatment
-trophy: growth
-uria: urine
