id: phrasal-verbs
order: 20
group: core
roles: [doctor, nurse, student, other]
exams: [OET, USMLE, PLAB, IELTS]
coverTermId: fight-off
titles: { en: Phrasal verbs of illness and recovery, es: Verbos frasales de enfermedad y mejoría, pt: Verbos frasais de doença e recuperação, fr: Verbes à particule de la santé, de: Partikelverben zu Krankheit und Genesung, ru: Фразовые глаголы о болезни и выздоровлении, it: Verbi frasali di malattia e guarigione, tr: Hastalık ve iyileşmeyle ilgili öbek fiiller, pl: Czasowniki frazowe o chorobie i zdrowieniu, hi: बीमारी और सुधार की मुहावरेदार क्रियाएँ, ko: 질병과 회복의 구동사, vi: Cụm động từ về bệnh và hồi phục, id: Kata kerja frasa tentang sakit dan pulih, ar: الأفعال المركبة للمرض والتعافي }
terms:
  - id: wear-off
    term: wear off
    ipa: ˌwɛr ˈɔf
    partOfSpeech: verb
    definition: To slowly stop having an effect, said of a medicine.
    examples:
      - toPatient: The feeling in your lip will return as the anaesthetic [wears off].
      - fromPatient: My painkillers [wear off] before the next dose is due.
      - inNotes: Spinal block has [worn off]; moving both legs, with normal sensation.
    translations: { es: pasarse el efecto, pt: passar o efeito, fr: cesser de faire effet, de: in der Wirkung nachlassen, ru: переставать действовать, it: esaurire l'effetto, tr: etkisi geçmek, pl: przestawać działać, hi: असर उतरना, ko: 약효가 떨어지다, vi: hết dần tác dụng, id: hilang efeknya, ar: يزول مفعوله }
    picture: scene wear-off background=purple

  - id: kick-in
    term: kick in
    ipa: ˌkɪk ˈɪn
    partOfSpeech: verb
    definition: To start having an effect, said of a medicine.
    examples:
      - toPatient: These tablets take about half an hour to [kick in].
      - fromPatient: The morphine must be [kicking in], because the pain is finally fading.
      - toColleague: I've only just injected the lidocaine; let it [kick in] before you start suturing.
    translations: { es: empezar a hacer efecto, pt: começar a fazer efeito, fr: commencer à agir, de: zu wirken beginnen, ru: подействовать, it: iniziare a fare effetto, tr: etkisini göstermek, pl: zacząć działać, hi: असर शुरू होना, ko: 약효가 나타나다, vi: ngấm thuốc, id: mulai bekerja, ar: يبدأ مفعوله }
    picture: scene kick-in background=blue

  - id: look-after
    term: look after
    ipa: ˌlʊk ˈæftər
    partOfSpeech: verb
    definition: To be responsible for a person and see that their needs are met.
    variants: [us: take care of]
    examples:
      - toPatient: I'm Maria, and I'm the nurse [looking after] you tonight.
      - fromPatient: Who will [look after] my children while I'm in hospital?
      - inNotes: Lives with wife, who [looks after] him and helps with washing and dressing.
    translations: { es: cuidar de, pt: cuidar de, fr: s'occuper de, de: sich kümmern um, ru: ухаживать за, it: prendersi cura di, tr: bakımını üstlenmek, pl: opiekować się, hi: देखभाल करना, ko: 돌보다, vi: chăm sóc, id: merawat, ar: يرعى }
    picture: scene look-after

  - id: come-on
    term: come on
    ipa: ˌkʌm ˈɑn
    partOfSpeech: verb
    definition: To begin, said of a pain or other symptom.
    synonymIds: [kick-in]
    examples:
      - toPatient: Did the headache [come on] suddenly or gradually?
      - fromPatient: When I see zigzag lines, I know a migraine is [coming on].
      - toColleague: He was fine until the chest pain [came on] at six this morning.
    translations: { es: aparecer, pt: surgir, fr: survenir, de: einsetzen, ru: начинаться, it: insorgere, tr: başlamak, pl: zaczynać się, hi: शुरू होना, ko: 증상이 시작되다, vi: bắt đầu xuất hiện, id: mulai timbul, ar: يبدأ بالظهور }
    picture: scene come-on

  - id: bring-on
    term: bring on
    ipa: ˌbrɪŋ ˈɑn
    partOfSpeech: verb
    definition: To cause a symptom or attack to start.
    synonymIds: [trigger, induce]
    examples:
      - fromPatient: Can cold air [bring on] an asthma attack?
      - inNotes: Vertigo is [brought on] by rolling over in bed and lasts seconds.
      - fromPatient: Do you think the stress at work [brought on] my heart attack?
    translations: { es: provocar, pt: provocar, fr: déclencher, de: auslösen, ru: вызывать, it: scatenare, tr: tetiklemek, pl: wywoływać, hi: लक्षण पैदा करना, ko: 유발하다, vi: gây ra, id: memicu, ar: يسبب }
    picture: cause cat patient(face=sneeze,hand=nose)+cough

  - id: clear-up
    term: clear up
    ipa: ˌklɪr ˈʌp
    partOfSpeech: verb
    definition: To go away completely, said of an infection or a skin problem.
    synonymIds: [resolve, go-away]
    examples:
      - toPatient: The rash should [clear up] without leaving any marks.
      - fromPatient: My acne [cleared up] completely; I haven't had a spot for months.
      - toColleague: Her ear infection still hasn't [cleared up] after two courses of antibiotics.
    translations: { es: curarse, pt: sarar, fr: se résorber, de: abheilen, ru: проходить, it: sparire, tr: tamamen geçmek, pl: zniknąć, hi: ठीक हो जाना, ko: 깨끗이 낫다, vi: khỏi hẳn, id: sembuh tuntas, ar: يختفي تمامًا }
    picture: change rash(skin=light) skin-intact(skin=light)+clean cream-tube

  - id: cough-up
    term: cough up
    ipa: ˌkɔf ˈʌp
    partOfSpeech: verb
    definition: To force something out of the lungs or throat and into the mouth.
    examples:
      - toPatient: Have you [coughed up] any blood in your phlegm?
      - toColleague: He's too weak to [cough up] his sputum, so he needs suction.
      - fromPatient: She choked on a grape, but she [coughed up] the whole thing after a back slap.
    translations: { es: expulsar al toser, pt: escarrar, fr: cracher en toussant, de: abhusten, ru: откашливать, it: buttare fuori tossendo, tr: öksürerek çıkarmak, pl: odkrztuszać, hi: खाँसकर निकालना, ko: 기침해서 뱉어 내다, vi: ho khạc ra, id: membatukkan, ar: يُخرج بالسعال }
    picture: scene cough-up background=purple

  - id: cut-down-on
    term: cut down on
    ipa: ˌkʌt ˈdaʊn ɑn
    partOfSpeech: verb
    definition: To eat, drink or use less of something, without stopping completely.
    examples:
      - inNotes: Not ready to stop drinking, but has agreed to [cut down on] spirits.
      - fromPatient: I've [cut down on] cigarettes, from twenty a day to five.
      - toPatient: Could you [cut down on] sugary drinks a little?
    translations: { es: reducir el consumo de, pt: diminuir o consumo de, fr: réduire sa consommation de, de: den Konsum einschränken, ru: сократить потребление, it: ridurre il consumo di, tr: tüketimini azaltmak, pl: ograniczyć, hi: सेवन कम करना, ko: 양을 줄이다, vi: cắt giảm, id: mengurangi, ar: يقلل من }
    picture: scene cut-down-on background=purple

  - id: ease-off
    term: ease off
    ipa: ˌiz ˈɔf
    partOfSpeech: verb
    definition: To become less strong, said of pain or another symptom.
    variants: [us: ease up]
    synonymIds: [subside, wear-off, settle-down, go-away, clear-up]
    examples:
      - toPatient: Does the pain [ease off] a little when you rest?
      - fromPatient: The cramps have [eased off] a bit, but they haven't gone.
      - toPatient: Morning sickness usually starts to [ease off] after the first three months.
    translations: { es: aflojar, pt: aliviar, fr: s'apaiser, de: nachlassen, ru: ослабевать, it: alleviarsi, tr: hafiflemek, pl: zelżeć, hi: हल्का पड़ना, ko: 덜해지다, vi: đỡ dần, id: berkurang, ar: يخف }
    picture: scene ease-off

  - id: come-round
    term: come round
    ipa: ˌkʌm ˈraʊnd
    partOfSpeech: verb
    definition: To become conscious again after fainting or an anaesthetic.
    variants: [us: come to]
    examples:
      - toPatient: When you [come round] from the anaesthetic, you'll be in the recovery room.
      - fromPatient: I blacked out in the kitchen and [came round] in the ambulance.
      - toColleague: She took two minutes to [come round] from the faint.
    translations: { es: volver en sí, pt: voltar a si, fr: reprendre connaissance, de: wieder zu sich kommen, ru: прийти в себя, it: riprendere i sensi, tr: kendine gelmek, pl: ocknąć się, hi: होश में आना, ko: 의식이 돌아오다, vi: tỉnh lại, id: siuman, ar: يفيق }
    picture: scene come-round

  - id: come-down-with
    term: come down with
    ipa: ˌkʌm ˈdaʊn wɪð
    partOfSpeech: verb
    definition: To start to suffer from an illness, usually a common infection.
    examples:
      - fromPatient: My throat's getting scratchy; I think I'm [coming down with] a cold.
      - toColleague: Three more nurses have [come down with] flu.
      - fromPatient: My son [came down with] chickenpox on Monday, two weeks after his sister.
    translations: { es: caer enfermo de, pt: ficar doente com, fr: attraper, de: sich etwas einfangen, ru: слечь с, it: ammalarsi di, tr: hastalığa yakalanmak, pl: rozchorować się na, hi: की चपेट में आना, ko: 병에 걸리다, vi: đổ bệnh, id: terserang, ar: يصاب بمرض }
    picture: scene come-down-with

  - id: get-over
    term: get over
    ipa: ˌɡɛt ˈoʊvər
    partOfSpeech: verb
    definition: To feel well again after an illness, operation or shock.
    synonymIds: [recover, shake-off]
    examples:
      - fromPatient: How soon will I [get over] the operation?
      - toPatient: The infection has gone, but you're still [getting over] it, so expect to feel tired.
      - toColleague: Mr Doyle has never really [got over] the shock of his wife's death.
    translations: { es: recuperarse de, pt: recuperar-se de, fr: se remettre de, de: sich erholen von, ru: оправиться после, it: riprendersi da, tr: atlatmak, pl: dojść do siebie po, hi: उबरना, ko: 털고 일어나다, vi: bình phục sau, id: pulih dari, ar: يتعافى من }
    picture: scene get-over background=blue

  - id: go-away
    term: go away
    ipa: ˌɡoʊ əˈweɪ
    partOfSpeech: verb
    definition: The simplest way to say that a pain, lump or other symptom disappears.
    synonymIds: [resolve, wear-off]
    examples:
      - fromPatient: I ignored the lump and hoped it would [go away] by itself.
      - toPatient: Does the pain ever [go away], or is it always there?
      - fromPatient: This headache just won't [go away].
    translations: { es: quitarse, pt: sumir, fr: partir, de: weggehen, ru: исчезать, it: andare via, tr: kaybolmak, pl: minąć, hi: चला जाना, ko: 없어지다, vi: biến mất, id: hilang, ar: يذهب }
    picture: scene go-away background=green

  - id: cope-with
    term: cope with
    ipa: ˈkoʊp wɪð
    partOfSpeech: verb
    definition: To manage a difficult task or situation successfully.
    synonymIds: [manage, put-up-with, tolerate]
    examples:
      - toPatient: How will you [cope with] the stairs on crutches?
      - fromPatient: Counselling gave me ways to [cope with] my anxiety.
      - inNotes: Husband exhausted and can no longer [cope with] her care needs alone.
    translations: { es: sobrellevar, pt: lidar com, fr: faire face à, de: zurechtkommen mit, ru: справляться с, it: far fronte a, tr: başa çıkmak, pl: radzić sobie z, hi: सँभाल पाना, ko: 감당하다, vi: xoay xở với, id: mengatasi, ar: يتأقلم مع }
    picture: scene cope-with

  - id: build-up
    term: build up
    ipa: ˌbɪld ˈʌp
    partOfSpeech: verb
    definition: To collect or increase little by little.
    synonymIds: [accumulate]
    examples:
      - toPatient: When your heart is weak, fluid can [build up] in your lungs.
      - fromPatient: Wax keeps [building up] in my ears.
      - toPatient: Start with a five-minute walk and slowly [build up] to half an hour.
    translations: { es: acumularse, pt: acumular-se, fr: s'accumuler, de: sich ansammeln, ru: накапливаться, it: accumularsi, tr: birikmek, pl: gromadzić się, hi: जमा होना, ko: 쌓이다, vi: tích tụ, id: menumpuk, ar: يتراكم }
    picture: scene build-up background=blue

  - id: come-off
    term: come off
    ipa: ˌkʌm ˈɔf
    partOfSpeech: verb
    definition: To stop using a medicine or treatment that you have been on.
    synonymIds: [discontinue, give-up]
    examples:
      - fromPatient: I [came off] the pill in June because we want a baby.
      - toPatient: You need to [come off] steroids slowly rather than stop them overnight.
      - toColleague: Is he ready to [come off] the ventilator?
    translations: { es: dejar de tomar, pt: parar de tomar, fr: arrêter de prendre, de: nicht mehr einnehmen, ru: перестать принимать, it: smettere di prendere, tr: ilacı bırakmak, pl: przestać brać, hi: दवा लेना छोड़ना, ko: 약을 끊다, vi: ngưng dùng, id: berhenti memakai, ar: يتوقف عن تناول }
    picture: scene come-off

  - id: give-up
    term: give up
    ipa: ˌɡɪv ˈʌp
    partOfSpeech: verb
    definition: To stop a habit or activity completely and for good.
    synonymIds: [quit]
    examples:
      - toPatient: Have you ever tried to [give up] smoking for good?
      - fromPatient: My knees got so bad that I had to [give up] tennis altogether.
      - inNotes: Former heavy drinker; [gave up] alcohol ten years ago and none since.
    translations: { es: dejar, pt: largar, fr: renoncer à, de: aufgeben, ru: бросить, it: smettere, tr: bırakmak, pl: rzucić, hi: छोड़ देना, ko: 그만두다, vi: bỏ hẳn, id: berhenti total, ar: يقلع عن }
    picture: scene give-up background=green

  - id: stick-to
    term: stick to
    ipa: ˈstɪk tu
    partOfSpeech: verb
    definition: To keep following a plan, diet or limit without changing it.
    examples:
      - fromPatient: I find it hard to [stick to] my diet.
      - toPatient: No solid food yet; just [stick to] sips of water for now.
      - toColleague: He isn't [sticking to] his fluid restriction; I found cola in his locker.
    translations: { es: ceñirse a, pt: seguir à risca, fr: s'en tenir à, de: sich halten an, ru: придерживаться, it: attenersi a, tr: sadık kalmak, pl: trzymać się, hi: पालन करते रहना, ko: 꾸준히 지키다, vi: theo đúng, id: tetap mematuhi, ar: يلتزم }
    picture: scene stick-to

  - id: put-up-with
    term: put up with
    ipa: ˌpʊt ˈʌp wɪð
    partOfSpeech: verb
    definition: To accept something unpleasant without complaining or asking for help.
    synonymIds: [tolerate]
    examples:
      - toPatient: You don't have to [put up with] the pain.
      - fromPatient: I've [put up with] the leaking for years because I was too embarrassed to complain.
      - toColleague: She'd rather [put up with] the side effects than risk another seizure.
    translations: { es: aguantar, pt: aguentar, fr: supporter, de: hinnehmen, ru: терпеть, it: sopportare, tr: katlanmak, pl: znosić, hi: बर्दाश्त करना, ko: 참고 견디다, vi: chịu đựng, id: menahan, ar: يصبر على }
    picture: inpatient(face=pain,hand=crossed,age=older)+pain@left-shoulder call-bell+crossed-out

  - id: play-up
    term: play up
    ipa: ˌpleɪ ˈʌp
    partOfSpeech: verb
    definition: To hurt or work badly again, said of a body part with an old problem; informal UK.
    variants: [us: act up]
    synonymIds: [flare-up]
    examples:
      - fromPatient: My old back injury is [playing up] again.
      - toPatient: Does your arthritis tend to [play up] in cold, damp weather?
      - toColleague: He says his ulcer has been [playing up] and giving him trouble all week.
    translations: { es: dar guerra, pt: voltar a incomodar, fr: faire des siennes, de: Ärger machen, ru: пошаливать, it: fare i capricci, tr: ağrısı azmak, pl: dawać się we znaki, hi: फिर परेशान करना, ko: 말썽을 부리다, vi: giở chứng, id: bertingkah lagi, ar: يعاود الإزعاج }
    picture: patient(pose=stick,age=older,face=angry)+pain@knee knee-joint+pain+repeat

  - id: settle-down
    term: settle down
    ipa: ˌsɛtəl ˈdaʊn
    partOfSpeech: verb
    definition: To become calm and return to normal after being upset, sore or too fast.
    synonymIds: [subside, resolve, go-away, clear-up, wear-off]
    examples:
      - toPatient: Your bowels may be upset at first, but they should soon [settle down].
      - toColleague: His heart rate has [settled down] to eighty.
      - fromPatient: My periods were all over the place, but they've [settled down] into a pattern now.
    translations: { es: calmarse, pt: acalmar, fr: se calmer, de: sich beruhigen, ru: успокаиваться, it: calmarsi, tr: sakinleşmek, pl: uspokoić się, hi: शांत हो जाना, ko: 진정되다, vi: ổn định lại, id: kembali tenang, ar: يهدأ }
    picture: scene settle-down

  - id: break-out-in
    term: break out in
    ipa: ˌbreɪk ˈaʊt ɪn
    partOfSpeech: verb
    definition: To suddenly become covered with a rash, spots or sweat.
    examples:
      - fromPatient: Shellfish makes me [break out in] hives.
      - toColleague: He clutched his chest and [broke out in] a cold sweat.
      - toPatient: If you [break out in] a rash on these tablets, ring us the same day.
    translations: { es: llenarse de, pt: ficar coberto de, fr: se couvrir de, de: plötzlich Ausschlag bekommen, ru: покрыться, it: coprirsi di, tr: birden döküntü çıkarmak, pl: dostać wysypki, hi: अचानक दाने निकल आना, ko: 갑자기 돋아나다, vi: bỗng nổi đầy, id: tiba-tiba timbul ruam, ar: يظهر عليه طفح فجأة }
    picture: person(face=surprised,hand=shrug,complexion=rash,skin=light)+spots@left-forearm+spots@right-forearm

  - id: fight-off
    term: fight off
    ipa: ˌfaɪt ˈɔf
    partOfSpeech: verb
    definition: To beat an infection using the body's own defences.
    synonymIds: [shake-off]
    examples:
      - toPatient: White cells help your body to [fight off] germs.
      - fromPatient: Will her immune system [fight off] the infection without antibiotics?
      - toPatient: Those glands are swollen because they're busy [fighting off] your throat infection.
    translations: { es: combatir, pt: combater, fr: combattre, de: abwehren, ru: побороть, it: combattere, tr: savaşıp yenmek, pl: zwalczyć, hi: लड़कर हराना, ko: 싸워 물리치다, vi: chống lại, id: melawan, ar: يقاوم }
    picture: scene fight-off background=amber

  - id: give-way
    term: give way
    ipa: ˌɡɪv ˈweɪ
    partOfSpeech: verb
    definition: To suddenly bend and stop holding your weight, said of a leg or joint.
    variants: [us: give out]
    synonymIds: [collapse]
    examples:
      - fromPatient: My legs just [gave way] underneath me.
      - toPatient: Does your knee ever buckle or [give way] on the stairs?
      - inNotes: Ankle unstable since sprain; [gives way] on uneven ground, causing two falls.
    translations: { es: fallar, pt: falsear, fr: se dérober, de: wegknicken, ru: подкашиваться, it: cedere, tr: dizi boşalmak, pl: uginać się, hi: जवाब दे जाना, ko: 다리가 풀리다, vi: khuỵu xuống, id: tiba-tiba tak kuat menopang, ar: تخونه ساقه }
    picture: scene give-way background=blue

  - id: doze-off
    term: doze off
    ipa: ˌdoʊz ˈɔf
    partOfSpeech: verb
    definition: To fall into a light sleep, often without meaning to.
    examples:
      - toPatient: Are you ever so sleepy that you [doze off] while driving?
      - toColleague: Keep your voice down; she was awake all night and has just [dozed off].
      - fromPatient: I keep [dozing off] in front of the television.
    translations: { es: quedarse dormido, pt: cochilar, fr: s'assoupir, de: einnicken, ru: задремать, it: appisolarsi, tr: uyuyakalmak, pl: przysnąć, hi: झपकी लग जाना, ko: 깜빡 졸다, vi: thiếp đi, id: ketiduran, ar: يغفو }
    picture: scene doze-off background=purple

  - id: perk-up
    term: perk up
    ipa: ˌpɜrk ˈʌp
    partOfSpeech: verb
    definition: To become more lively and cheerful after being tired or ill.
    synonymIds: [improve]
    examples:
      - toColleague: The toddler [perked up] after some fluids, and now he's running around.
      - fromPatient: Mum always [perks up] at the sight of her grandchildren.
      - toPatient: Does she [perk up] and want to play when her fever comes down?
    translations: { es: animarse, pt: animar-se, fr: se requinquer, de: wieder munter werden, ru: оживиться, it: riprendere vivacità, tr: canlanmak, pl: ożywić się, hi: फिर चुस्त हो जाना, ko: 기운을 차리다, vi: tươi tỉnh lên, id: kembali ceria, ar: يستعيد نشاطه }
    picture: scene perk-up

  - id: put-off
    term: put off
    ipa: ˌpʊt ˈɔf
    partOfSpeech: verb
    definition: To leave something until later, often because you do not want to do it.
    synonymIds: [postpone, reschedule, hold-off]
    examples:
      - fromPatient: I [put off] seeing a doctor for months because I was scared.
      - toPatient: Please don't [put off] your smear test any longer.
      - toColleague: She wants to [put off] her hip surgery until after her daughter's wedding.
    translations: { es: aplazar, pt: adiar, fr: remettre à plus tard, de: aufschieben, ru: откладывать, it: rimandare, tr: ertelemek, pl: odkładać, hi: टालना, ko: 미루다, vi: trì hoãn, id: menunda-nunda, ar: يؤجل }
    picture: scene put-off

  - id: burn-up
    term: burn up
    ipa: ˌbɜrn ˈʌp
    partOfSpeech: verb
    definition: To feel very hot because of a high fever.
    examples:
      - fromPatient: Feel her forehead, doctor; she's absolutely [burning up].
      - toColleague: The boy in cubicle two is [burning up] with fever.
      - fromPatient: Every night I shiver with cold, and then I [burn up] and soak the sheets.
    translations: { es: arder de fiebre, pt: arder em febre, fr: être brûlant de fièvre, de: vor Fieber glühen, ru: гореть от жара, it: scottare per la febbre, tr: ateşler içinde yanmak, pl: być rozpalonym, hi: बुखार से तपना, ko: 몸이 불덩이 같다, vi: sốt hầm hập, id: panas tinggi, ar: يشتعل من الحمى }
    picture: scene burn-up background=amber

  - id: go-around
    term: go around
    ipa: ˌɡoʊ əˈraʊnd
    partOfSpeech: verb
    definition: To pass from person to person in a community, said of an infection.
    examples:
      - toPatient: There's a nasty tummy bug [going around].
      - fromPatient: Chickenpox is [going around] at nursery; half her class has caught it.
      - toColleague: Once norovirus gets in, it can [go around] a whole ward in days.
    translations: { es: andar circulando, pt: estar circulando, fr: circuler, de: grassieren, ru: ходить среди людей, it: essere in giro, tr: ortalıkta dolaşmak, pl: panować, hi: लोगों में फैला होना, ko: 유행하다, vi: đang lây lan, id: sedang mewabah, ar: ينتشر بين الناس }
    picture: scene go-around

  - id: shake-off
    term: shake off
    ipa: ˌʃeɪk ˈɔf
    partOfSpeech: verb
    definition: To finally get rid of a minor illness that has lasted too long.
    examples:
      - fromPatient: I can't seem to [shake off] this cold.
      - toPatient: If you can't [shake off] that cough within three weeks, see your GP.
      - toColleague: She has only just [shaken off] the sore throat she caught at Christmas.
    translations: { es: quitarse de encima, pt: livrar-se de, fr: se débarrasser de, de: loswerden, ru: избавиться от, it: liberarsi di, tr: üzerinden atmak, pl: pozbyć się, hi: पीछा छुड़ाना, ko: 떨쳐 내다, vi: dứt được, id: lepas dari, ar: يتخلص من }
    picture: scene shake-off

  - id: pull-through
    term: pull through
    ipa: ˌpʊl ˈθru
    partOfSpeech: verb
    definition: To stay alive and get better after a very dangerous illness or injury.
    synonymIds: [recover]
    examples:
      - fromPatient: Is he going to die, doctor, or will he [pull through]?
      - toColleague: She arrested twice in intensive care, but against all the odds she [pulled through].
      - toPatient: Your father has a good chance of [pulling through].
    translations: { es: salir adelante, pt: sair dessa, fr: s'en sortir, de: durchkommen, ru: выкарабкаться, it: farcela, tr: hayati tehlikeyi atlatmak, pl: wyjść z tego, hi: बच निकलना, ko: 고비를 넘기다, vi: qua khỏi, id: selamat dari masa kritis, ar: ينجو }
    picture: scene pull-through

  - id: seize-up
    term: seize up
    ipa: ˌsiz ˈʌp
    partOfSpeech: verb
    definition: To become so stiff that it cannot move, said of a joint or muscle.
    examples:
      - fromPatient: My back [seized up] and I couldn't move at all.
      - toPatient: Keep moving that shoulder gently, or it will get stiff and [seize up].
      - toColleague: He says his knees [seize up] like rusty hinges after an hour in the chair.
    translations: { es: agarrotarse, pt: travar, fr: se bloquer, de: steif werden, ru: заклинить, it: bloccarsi, tr: tutulmak, pl: zesztywnieć, hi: अकड़ जाना, ko: 뻣뻣하게 굳다, vi: cứng đờ, id: kaku terkunci, ar: يتيبس }
    picture: scene seize-up background=green

  - id: double-over
    term: double over
    ipa: ˌdʌbəl ˈoʊvər
    partOfSpeech: verb
    definition: To bend sharply forward at the waist because of pain.
    examples:
      - fromPatient: The stomach cramps make me [double over] in pain.
      - toColleague: She walked into triage [doubled over], clutching her belly and unable to stand straight.
      - toPatient: When the pain hits, can you stay upright, or do you [double over]?
    translations: { es: doblarse de dolor, pt: dobrar-se de dor, fr: se plier en deux, de: sich krümmen, ru: согнуться пополам, it: piegarsi in due, tr: iki büklüm olmak, pl: zgiąć się wpół, hi: दर्द से दोहरा हो जाना, ko: 아파서 몸을 웅크리다, vi: gập người vì đau, id: membungkuk kesakitan, ar: ينحني من شدة الألم }
    picture: patient(pose=doubled-over,face=agony)+pain@abdomen

  - id: keel-over
    term: keel over
    ipa: ˌkil ˈoʊvər
    partOfSpeech: verb
    definition: An informal way to say that a person suddenly falls down, usually in a faint.
    synonymIds: [collapse, faint, pass-out]
    examples:
      - fromPatient: He went white in the queue and just [keeled over] onto the floor.
      - toColleague: Get that new dad a chair before he [keels over].
      - fromPatient: The sight of blood makes me [keel over].
    translations: { es: caerse redondo, pt: cair duro, fr: s'écrouler, de: umkippen, ru: рухнуть, it: stramazzare, tr: yığılıp kalmak, pl: paść jak długi, hi: गश खाकर गिरना, ko: 픽 쓰러지다, vi: ngã lăn ra, id: ambruk, ar: يخرّ أرضًا }
    picture: scene keel-over

  - id: dry-up
    term: dry up
    ipa: ˌdraɪ ˈʌp
    partOfSpeech: verb
    definition: To stop making or leaking liquid.
    examples:
      - toPatient: The weeping blisters will [dry up] and form scabs.
      - fromPatient: Will my milk [dry up] if I stop breastfeeding for a week?
      - toColleague: The hyoscine has helped to [dry up] his noisy secretions.
    translations: { es: secarse, pt: secar, fr: s'assécher, de: austrocknen, ru: подсыхать, it: seccarsi, tr: kurumak, pl: wysychać, hi: सूख जाना, ko: 마르다, vi: khô lại, id: mengering, ar: يجف }
    picture: change stitched-wound(skin=medium)+leaking stitched-wound(skin=medium)+tick fluid-drop+crossed-out
