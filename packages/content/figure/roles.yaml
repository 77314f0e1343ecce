# Clothing by role. The seed selects one entry of each list. Fields: docs/figures.md.
patient:
  outfits: [t-shirt, jumper, shirt, cardigan]
  colours: [green, orange, purple, blue, amber]
  sleeves: [short, long]
  face: neutral
inpatient:
  {
    outfits: [gown],
    colours: [gown],
    trousers: none,
    hem: 0.8,
    feet: bare,
    wear: [wristband],
    face: neutral,
  }
person:
  {
    outfits: [t-shirt],
    colours: [green, orange, purple, blue, amber],
    shorts: true,
    feet: bare,
    face: neutral,
  }
relative:
  { outfits: [cardigan, jumper, shirt], colours: [orange, purple, amber, liver], sleeves: [long] }
nurse: { outfits: [scrubs], colours: [teal], trousers: top }
senior-nurse: { outfits: [tunic], colours: [navy] }
student: { outfits: [lanyard], colours: [steel] }
midwife: { outfits: [tunic], colours: [purple], sex: female }
carer: { outfits: [tunic], colours: [pink] }
doctor: { outfits: [white-coat], colours: [white], sleeves: [long], hem: 0.6 }
surgeon:
  {
    outfits: [surgical-gown],
    colours: [teal],
    trousers: top,
    sleeves: [long],
    hem: 0.9,
    gloves: true,
    hair: scrub-cap,
    wear: [mask],
  }
anaesthetist:
  { outfits: [scrubs], colours: [blue], trousers: top, hair: scrub-cap, wear: [stethoscope] }
paramedic: { outfits: [paramedic], colours: [green], trousers: top, gloves: true }
pharmacist: { outfits: [lab-coat], colours: [white], sleeves: [long], hem: 0.45 }
scientist:
  {
    outfits: [lab-coat],
    colours: [white],
    sleeves: [long],
    hem: 0.6,
    gloves: true,
    wear: [goggles],
  }
dentist: { outfits: [dental-tunic], colours: [blue], gloves: true, wear: [mask] }
radiographer: { outfits: [scrubs], colours: [liver], trousers: top }
therapist: { outfits: [polo], colours: [white] }
counsellor: { outfits: [lanyard], colours: [purple, orange], sleeves: [long] }
porter: { outfits: [polo], colours: [blue] }
cleaner: { outfits: [polo], colours: [purple], gloves: true, wear: [apron] }
receptionist: { outfits: [lanyard], colours: [blue], sleeves: [long] }
manager: { outfits: [suit], colours: [navy], trousers: top, sleeves: [long] }
security: { outfits: [hi-vis], colours: [navy], sleeves: [long], face: serious }
chaplain: { outfits: [clerical], colours: [navy], trousers: top, sleeves: [long] }
ppe-staff:
  {
    outfits: [surgical-gown],
    colours: [amber],
    sleeves: [long],
    hem: 1,
    gloves: true,
    hair: scrub-cap,
    wear: [respirator, visor],
  }
