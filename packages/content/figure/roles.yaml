# Clothing by role. The seed selects one outfit and one colour. Fields: docs/figures.md.
patient:
  outfits: { t-shirt: short, jumper: long, shirt: short, cardigan: long }
  colours: [green, orange, purple, blue, amber]
  face: neutral
inpatient:
  {
    outfits: { gown: short },
    colours: [gown],
    trousers: none,
    hem: 0.85,
    feet: bare,
    wear: [wristband],
    face: neutral,
  }
person:
  {
    outfits: { t-shirt: short },
    colours: [green, orange, purple, blue, amber],
    shorts: true,
    feet: bare,
    face: neutral,
  }
relative:
  {
    outfits: { cardigan: long, jumper: long, shirt: long },
    colours: [orange, purple, amber, liver],
  }
nurse: { outfits: { scrubs: short }, colours: [teal], trousers: top }
senior-nurse: { outfits: { tunic: short }, colours: [navy] }
student: { outfits: { lanyard: short }, colours: [steel] }
midwife: { outfits: { tunic: short }, colours: [purple], sex: female }
carer: { outfits: { tunic: short }, colours: [pink] }
doctor: { outfits: { white-coat: long }, colours: [white], hem: 0.5 }
surgeon:
  {
    outfits: { surgical-gown: long },
    colours: [teal],
    trousers: top,
    hem: 0.9,
    gloves: true,
    hair: scrub-cap,
    wear: [mask],
  }
anaesthetist:
  {
    outfits: { scrubs: short },
    colours: [blue],
    trousers: top,
    hair: scrub-cap,
    wear: [stethoscope],
  }
paramedic: { outfits: { paramedic: short }, colours: [green], trousers: top, gloves: true }
pharmacist: { outfits: { pharmacy-coat: long }, colours: [white], hem: 0.45 }
scientist:
  { outfits: { lab-coat: long }, colours: [white], hem: 0.6, gloves: true, wear: [goggles] }
dentist: { outfits: { dental-tunic: short }, colours: [blue], gloves: true, wear: [mask] }
radiographer: { outfits: { scrubs: short }, colours: [liver], trousers: top }
therapist: { outfits: { polo: short }, colours: [white] }
counsellor: { outfits: { lanyard: long }, colours: [purple, orange] }
porter: { outfits: { polo: short }, colours: [blue] }
cleaner: { outfits: { shirt: short }, colours: [purple], gloves: true, wear: [apron] }
receptionist: { outfits: { lanyard: long }, colours: [blue] }
manager: { outfits: { suit: long }, colours: [navy], trousers: top }
security: { outfits: { hi-vis: long }, colours: [navy], face: serious }
chaplain: { outfits: { clerical: long }, colours: [navy], trousers: top }
ppe-staff:
  {
    outfits: { surgical-gown: long },
    colours: [amber],
    hem: 1,
    gloves: true,
    hair: scrub-cap,
    wear: [respirator, visor],
  }
