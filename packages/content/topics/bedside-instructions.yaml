id: bedside-instructions
order: 5
group: core
roles: [doctor, nurse, student, other]
exams: [OET, USMLE, PLAB]
coverTermId: take-a-deep-breath
titles: { en: Telling a patient what to do, es: Indicaciones al paciente, pt: Instruções ao paciente, fr: Consignes au patient, de: Patienten anleiten, ru: Просьбы к пациенту, it: Istruzioni al paziente, tr: Hastaya yönerge verme, pl: Polecenia dla pacjenta, hi: मरीज़ को निर्देश देना, ko: 환자에게 동작 안내하기, vi: Hướng dẫn người bệnh, id: Memberi instruksi kepada pasien, ar: توجيه المريض }
terms:
  - id: take-a-deep-breath
    term: take a deep breath
    ipa: ˌteɪk ə ˌdip ˈbrɛθ
    partOfSpeech: phrase
    definition: Said when you want someone to fill their lungs completely with air.
    synonymIds: [breathe-in]
    examples:
      - toPatient: "[Take a deep breath] and fill your lungs right to the bottom."
      - fromPatient: It hurts to [take a deep breath] or cough.
      - toColleague: I could just feel his liver edge when he [took a deep breath].
    translations: { es: respire hondo, pt: respire fundo, fr: inspirez profondément, de: atmen Sie tief ein, ru: сделайте глубокий вдох, it: faccia un respiro profondo, tr: derin bir nefes alın, pl: proszę wziąć głęboki wdech, hi: गहरी साँस लीजिए, ko: 숨을 깊게 들이쉬세요, vi: hít một hơi thật sâu, id: tarik napas dalam-dalam, ar: خذ نفسًا عميقًا }
    picture: scene take-a-deep-breath

  - id: roll-up-your-sleeve
    term: roll up your sleeve
    ipa: ˌroʊl ˌʌp jər ˈsliv
    partOfSpeech: phrase
    definition: Said when you need a bare arm but the shirt can stay on.
    examples:
      - toPatient: Could you [roll up your sleeve] so the cuff goes on bare skin?
      - fromPatient: Shall I [roll up my sleeve] or remove my shirt?
      - toColleague: When she [rolled up her sleeve], I noticed finger-shaped bruises on her arm.
    translations: { es: súbase la manga, pt: arregace a manga, fr: relevez votre manche, de: krempeln Sie den Ärmel hoch, ru: закатайте рукав, it: tiri su la manica, tr: kolunuzu sıvayın, pl: proszę podwinąć rękaw, hi: आस्तीन ऊपर कीजिए, ko: 소매를 걷어 주세요, vi: xắn tay áo lên, id: gulung lengan baju Anda, ar: شمّر كمّك }
    picture: scene roll-up-your-sleeve

  - id: take-a-seat
    term: take a seat
    ipa: ˌteɪk ə ˈsit
    partOfSpeech: phrase
    definition: Said to politely invite someone who is standing to use a chair.
    variants: [us: have a seat]
    examples:
      - toPatient: Come in, Mrs Ahmed, and [take a seat] in the chair by my desk.
      - fromPatient: The receptionist told me to [take a seat].
      - toColleague: Ask his relatives to [take a seat] in the waiting room while we wash him.
    translations: { es: tome asiento, pt: pode se sentar, fr: asseyez-vous, de: nehmen Sie Platz, ru: присаживайтесь, it: si accomodi, tr: buyurun oturun, pl: proszę zająć miejsce, hi: बैठिए, ko: 앉으세요, vi: mời ngồi, id: silakan duduk, ar: تفضّل بالجلوس }
    picture: scene take-a-seat

  - id: sharp-scratch
    term: sharp scratch
    ipa: ˌʃɑrp ˈskrætʃ
    partOfSpeech: phrase
    definition: Said in the UK as a warning just before a needle goes in.
    variants: [us: little pinch]
    examples:
      - toPatient: You'll just feel a [sharp scratch] from the needle.
      - fromPatient: You lot always say "[sharp scratch]", but that cannula really hurt.
      - toColleague: Warn him about the [sharp scratch] before you take blood, or he'll jump.
    translations: { es: un pinchacito, pt: uma picadinha, fr: "attention, je pique", de: ein kleiner Piks, ru: сейчас уколю, it: una punturina, tr: hafif bir batma, pl: małe ukłucie, hi: हल्की-सी चुभन होगी, ko: 따끔합니다, vi: hơi nhói một chút, id: sakit sedikit ya, ar: وخزة خفيفة }
    picture: scene sharp-scratch

  - id: lie-down
    term: lie down
    ipa: ˌlaɪ ˈdaʊn
    partOfSpeech: verb
    definition: To put your whole body flat on a bed or couch.
    examples:
      - toPatient: Please [lie down] on the couch with your head on the pillow.
      - fromPatient: I sleep in a chair because I can't [lie down].
      - inNotes: BP 134/80 when [lying down], falling to 102/64 on standing.
    translations: { es: acostarse, pt: deitar-se, fr: s'allonger, de: sich hinlegen, ru: лечь, it: sdraiarsi, tr: uzanmak, pl: położyć się, hi: लेटना, ko: 눕다, vi: nằm xuống, id: berbaring, ar: يستلقي }
    picture: scene lie-down

  - id: sit-up
    term: sit up
    ipa: ˌsɪt ˈʌp
    partOfSpeech: verb
    definition: To raise the top half of your body after lying flat.
    examples:
      - toPatient: I'll raise the head of the bed so you can [sit up] for lunch.
      - fromPatient: Can you help me [sit up] against the pillows?
      - inNotes: "[Sat up] on the edge of the bed for ten minutes; not yet standing."
    translations: { es: incorporarse, pt: sentar-se na cama, fr: se redresser, de: sich aufsetzen, ru: сесть в постели, it: mettersi seduto, tr: doğrulup oturmak, pl: podnieść się do siadu, hi: उठकर बैठना, ko: 일어나 앉다, vi: ngồi dậy, id: bangun untuk duduk, ar: يعتدل جالسًا }
    picture: scene sit-up

  - id: keep-still
    term: keep still
    ipa: ˌkip ˈstɪl
    partOfSpeech: phrase
    definition: Said when you need someone not to move at all.
    variants: [us: hold still]
    examples:
      - toPatient: Try to [keep still], because any movement will blur the pictures.
      - fromPatient: I'm shaking too much to [keep still].
      - toColleague: Maya [kept still] while I stitched her chin and didn't wriggle once.
    translations: { es: no se mueva, pt: não se mexa, fr: ne bougez pas, de: halten Sie still, ru: не двигайтесь, it: non si muova, tr: kıpırdamayın, pl: proszę się nie ruszać, hi: हिलिए मत, ko: 움직이지 마세요, vi: giữ yên, id: jangan bergerak, ar: لا تتحرك }
    picture: scene keep-still

  - id: breathe-in
    term: breathe in
    ipa: ˌbrið ˈɪn
    partOfSpeech: verb
    definition: To draw air down to the lungs through the nose or mouth.
    examples:
      - toPatient: Press the inhaler and [breathe in] slowly to draw the medicine into your lungs.
      - fromPatient: I [breathed in] a lot of smoke.
      - toColleague: There's a harsh noise each time she [breathes in], so I think it's stridor.
    translations: { es: inspirar, pt: inspirar, fr: inspirer, de: einatmen, ru: вдыхать, it: inspirare, tr: nefes almak, pl: wdychać, hi: साँस अंदर लेना, ko: 숨을 들이쉬다, vi: hít vào, id: menarik napas, ar: يستنشق }
    picture: scene breathe-in

  - id: breathe-out
    term: breathe out
    ipa: ˌbrið ˈaʊt
    partOfSpeech: verb
    definition: To let the air leave your lungs.
    examples:
      - toPatient: Now [breathe out] slowly through your lips, as if blowing on hot soup.
      - toColleague: Like most people with asthma, he wheezes mainly when he [breathes out].
      - fromPatient: Should I [breathe out] until my lungs are empty?
    translations: { es: soltar el aire, pt: soltar o ar, fr: expirer, de: ausatmen, ru: выдыхать, it: espirare, tr: nefes vermek, pl: wydychać, hi: साँस छोड़ना, ko: 숨을 내쉬다, vi: thở ra, id: mengembuskan napas, ar: يزفر }
    picture: scene breathe-out

  - id: hold-your-breath
    term: hold your breath
    ipa: ˌhoʊld jər ˈbrɛθ
    partOfSpeech: phrase
    definition: Said when you need someone to keep the air in their lungs for a few seconds.
    examples:
      - toPatient: Fill your lungs, then [hold your breath] until the X-ray machine beeps.
      - fromPatient: I can't [hold my breath] that long without gasping.
      - inNotes: CT chest images blurred; patient too breathless to [hold her breath] for ten seconds.
    translations: { es: aguante la respiración, pt: prenda a respiração, fr: bloquez votre respiration, de: halten Sie die Luft an, ru: задержите дыхание, it: trattenga il respiro, tr: nefesinizi tutun, pl: proszę wstrzymać oddech, hi: साँस रोकिए, ko: 숨을 참으세요, vi: nín thở, id: tahan napas, ar: احبس نفسك }
    picture: scene hold-your-breath

  - id: lean-forward
    term: lean forward
    ipa: ˌlin ˈfɔrwərd
    partOfSpeech: phrase
    definition: Said when you want someone who is sitting to bring their chest towards their knees.
    examples:
      - toPatient: "[Lean forward], away from the pillows, so I can listen to your back."
      - inNotes: Sharp chest pain, worse lying flat and eased by [leaning forward]; ECG suggests pericarditis.
      - toColleague: Help him [lean forward] over the sick bowl.
    translations: { es: inclínese hacia delante, pt: incline-se para a frente, fr: penchez-vous en avant, de: beugen Sie sich vor, ru: наклонитесь вперёд, it: si pieghi in avanti, tr: öne eğilin, pl: proszę pochylić się do przodu, hi: आगे झुकिए, ko: 몸을 앞으로 숙이세요, vi: cúi người về phía trước, id: condongkan badan ke depan, ar: انحنِ إلى الأمام }
    picture: scene lean-forward

  - id: roll-over
    term: roll over
    ipa: ˌroʊl ˈoʊvər
    partOfSpeech: verb
    definition: To turn your body to face another way while you are lying down.
    examples:
      - toPatient: Can you [roll over] onto your left side?
      - fromPatient: The room spins whenever I [roll over] from one side to the other.
      - toColleague: The baby [rolled over] for the first time and fell off the changing table.
    translations: { es: darse la vuelta, pt: virar-se, fr: se retourner, de: sich umdrehen, ru: перевернуться, it: girarsi, tr: yatakta dönmek, pl: obrócić się, hi: करवट लेना, ko: 돌아눕다, vi: trở mình, id: membalikkan badan, ar: ينقلب على جنبه }
    picture: scene roll-over

  - id: point-to-where-it-hurts
    term: point to where it hurts
    ipa: ˌpɔɪnt tə ˌwɛr ɪt ˈhɜrts
    partOfSpeech: phrase
    definition: Said when you want someone to show the place of their pain with a finger.
    examples:
      - toPatient: Use one finger to [point to where it hurts].
      - fromPatient: I can't [point to where it hurts], because the ache is spread all over.
      - toColleague: When I asked him to [point to where it hurts], he touched his right groin.
    translations: { es: señale dónde le duele, pt: aponte onde dói, fr: montrez-moi où vous avez mal, de: "zeigen Sie, wo es wehtut", ru: "покажите, где болит", it: indichi dove le fa male, tr: ağrıyan yeri gösterin, pl: "proszę pokazać, gdzie boli", hi: उँगली से दिखाइए कहाँ दर्द है, ko: 아픈 곳을 짚어 보세요, vi: chỉ vào chỗ đau, id: tunjuk bagian yang sakit, ar: أشر إلى موضع الألم }
    picture: scene point-to-where-it-hurts

  - id: make-a-fist
    term: make a fist
    ipa: ˌmeɪk ə ˈfɪst
    partOfSpeech: phrase
    definition: Said when you want someone to close their empty hand into a tight ball.
    examples:
      - toPatient: The tourniquet's on, so [make a fist] to help me find a vein.
      - fromPatient: My knuckles are too swollen to [make a fist].
      - inNotes: Index finger stays straight when he [makes a fist]; flexor tendon injury suspected.
    translations: { es: cierre el puño, pt: feche a mão, fr: serrez le poing, de: machen Sie eine Faust, ru: сожмите кулак, it: stringa il pugno, tr: elinizi yumruk yapın, pl: proszę zacisnąć pięść, hi: मुट्ठी बंद कीजिए, ko: 주먹을 쥐세요, vi: nắm chặt tay lại, id: kepalkan tangan, ar: اقبض يدك }
    picture: scene make-a-fist

  - id: open-wide
    term: open wide
    ipa: ˌoʊpən ˈwaɪd
    partOfSpeech: phrase
    definition: Said when you need someone's jaws far apart to see inside the mouth.
    examples:
      - toPatient: "[Open wide] and say \"ah\" so I can see your tonsils."
      - fromPatient: My jaw is too stiff to [open wide].
      - toColleague: Once he [opened wide], I could see an abscess beside the back molar.
    translations: { es: abra bien la boca, pt: abra bem a boca, fr: ouvrez grand la bouche, de: machen Sie den Mund weit auf, ru: откройте рот пошире, it: apra bene la bocca, tr: ağzınızı iyice açın, pl: proszę szeroko otworzyć usta, hi: मुँह पूरा खोलिए, ko: 입을 크게 벌리세요, vi: há miệng thật to, id: buka mulut lebar-lebar, ar: افتح فمك جيدًا }
    picture: scene open-wide

  - id: squeeze-my-fingers
    term: squeeze my fingers
    ipa: ˌskwiz maɪ ˈfɪŋɡərz
    partOfSpeech: phrase
    definition: Said when you offer your hand to test how strongly someone can grip.
    examples:
      - toPatient: "[Squeeze my fingers] so I can test your grip."
      - toColleague: She [squeezed my fingers] well on the right, but her left grip is weak.
      - toPatient: Mr Reid, I'm holding your hand; [squeeze my fingers] if you can hear me.
    translations: { es: apriéteme los dedos, pt: aperte meus dedos, fr: serrez-moi les doigts, de: drücken Sie meine Finger, ru: сожмите мои пальцы, it: mi stringa le dita, tr: parmaklarımı sıkın, pl: proszę ścisnąć moje palce, hi: मेरी उँगलियाँ कसकर दबाइए, ko: 제 손가락을 꽉 쥐어 보세요, vi: bóp chặt ngón tay tôi, id: remas jari saya, ar: اضغط على أصابعي }
    picture: scene squeeze-my-fingers background=blue

  - id: bend-your-knees
    term: bend your knees
    ipa: ˌbɛnd jər ˈniz
    partOfSpeech: phrase
    definition: Said when you want someone to fold both legs at the middle joint.
    examples:
      - toPatient: "[Bend your knees], put your feet flat on the bed and lift your bottom."
      - toColleague: Remember to [bend your knees] when lifting heavy boxes.
      - fromPatient: The tummy pain eases if I [bend my knees] up towards my chest.
    translations: { es: doble las rodillas, pt: dobre os joelhos, fr: pliez les genoux, de: beugen Sie die Knie, ru: согните ноги в коленях, it: pieghi le ginocchia, tr: dizlerinizi bükün, pl: proszę ugiąć kolana, hi: घुटने मोड़िए, ko: 무릎을 구부리세요, vi: co đầu gối lại, id: tekuk lutut Anda, ar: اثنِ ركبتيك }
    picture: scene bend-your-knees background=blue

  - id: stick-out-your-tongue
    term: stick out your tongue
    ipa: ˌstɪk ˌaʊt jər ˈtʌŋ
    partOfSpeech: phrase
    definition: Said when you want someone to push the organ of taste past their lips.
    examples:
      - toPatient: "[Stick out your tongue] so I can see whether it's dry or coated."
      - toColleague: When he [stuck out his tongue], it pointed left, suggesting a twelfth nerve palsy.
      - toPatient: "[Stick out your tongue] and move it side to side."
    translations: { es: saque la lengua, pt: ponha a língua para fora, fr: tirez la langue, de: strecken Sie die Zunge heraus, ru: высуньте язык, it: tiri fuori la lingua, tr: dilinizi çıkarın, pl: proszę wysunąć język, hi: जीभ बाहर निकालिए, ko: 혀를 내밀어 보세요, vi: thè lưỡi ra, id: julurkan lidah Anda, ar: أخرج لسانك }
    picture: scene stick-out-your-tongue

  - id: wiggle-your-toes
    term: wiggle your toes
    ipa: ˌwɪɡəl jər ˈtoʊz
    partOfSpeech: phrase
    definition: Said to check for small, quick movements at the very end of the foot.
    examples:
      - toPatient: Can you [wiggle your toes] inside the boot?
      - fromPatient: The spinal must be wearing off, because I can [wiggle my toes] again.
      - toColleague: Her foot is warm and pink below the cast, and she's [wiggling her toes].
    translations: { es: mueva los dedos de los pies, pt: mexa os dedos dos pés, fr: remuez les orteils, de: wackeln Sie mit den Zehen, ru: пошевелите пальцами ног, it: muova le dita dei piedi, tr: ayak parmaklarınızı oynatın, pl: proszę poruszać palcami stóp, hi: पैरों की उँगलियाँ हिलाइए, ko: 발가락을 움직여 보세요, vi: ngọ nguậy các ngón chân, id: gerakkan jari kaki Anda, ar: حرّك أصابع قدميك }
    picture: scene wiggle-your-toes

  - id: close-your-eyes
    term: close your eyes
    ipa: ˌkloʊz jər ˈaɪz
    partOfSpeech: phrase
    definition: Said when someone must not see, as in a test of feeling or balance.
    examples:
      - toPatient: "[Close your eyes], no peeking, and say yes when you feel the cotton wool."
      - toColleague: He stands steadily until he [closes his eyes], so Romberg's test is positive.
      - fromPatient: I don't want to watch, so I'll [close my eyes].
    translations: { es: cierre los ojos, pt: feche os olhos, fr: fermez les yeux, de: schließen Sie die Augen, ru: закройте глаза, it: chiuda gli occhi, tr: gözlerinizi kapatın, pl: proszę zamknąć oczy, hi: आँखें बंद कीजिए, ko: 눈을 감으세요, vi: nhắm mắt lại, id: pejamkan mata Anda, ar: أغمض عينيك }
    picture: scene close-your-eyes

  - id: look-straight-ahead
    term: look straight ahead
    ipa: ˌlʊk ˌstreɪt əˈhɛd
    partOfSpeech: phrase
    definition: Said when you want someone's eyes fixed on a spot directly in front of them.
    examples:
      - toPatient: "[Look straight ahead] at the wall while I shine this light in your eyes."
      - toColleague: She watches her feet when she walks, so remind her to [look straight ahead].
      - fromPatient: Should I [look straight ahead] at the letter chart?
    translations: { es: mire al frente, pt: olhe para a frente, fr: regardez droit devant vous, de: schauen Sie geradeaus, ru: смотрите прямо перед собой, it: guardi dritto davanti a sé, tr: karşıya bakın, pl: proszę patrzeć prosto przed siebie, hi: सीधे सामने देखिए, ko: 정면을 보세요, vi: nhìn thẳng về phía trước, id: lihat lurus ke depan, ar: انظر إلى الأمام مباشرة }
    picture: scene look-straight-ahead

  - id: follow-my-finger
    term: follow my finger
    ipa: ˌfɑloʊ maɪ ˈfɪŋɡər
    partOfSpeech: phrase
    definition: Said when you move your hand about to test someone's eye movements.
    examples:
      - toPatient: "[Follow my finger] with your eyes."
      - toColleague: He saw double when he [followed my finger] to the left.
      - toColleague: I asked her to [follow my finger] from side to side and noticed nystagmus.
    translations: { es: siga mi dedo, pt: acompanhe meu dedo, fr: suivez mon doigt, de: folgen Sie meinem Finger, ru: следите за моим пальцем, it: segua il mio dito, tr: parmağımı takip edin, pl: proszę wodzić wzrokiem za moim palcem, hi: मेरी उँगली को देखते रहिए, ko: 제 손가락을 따라 보세요, vi: nhìn theo ngón tay tôi, id: ikuti gerakan jari saya, ar: تابع إصبعي بعينيك }
    picture: scene follow-my-finger

  - id: straighten-your-leg
    term: straighten your leg
    ipa: ˌstreɪtən jər ˈlɛɡ
    partOfSpeech: phrase
    definition: Said when you want someone to open a bent knee all the way.
    examples:
      - toPatient: Slowly [straighten your leg] until the back of your knee touches the bed.
      - fromPatient: My knee's locked, so I can't [straighten my leg].
      - inNotes: Unable to [straighten his leg] from a bent position; patellar tendon rupture suspected.
    translations: { es: estire la pierna, pt: estique a perna, fr: tendez la jambe, de: strecken Sie das Bein, ru: выпрямите ногу, it: distenda la gamba, tr: bacağınızı düz uzatın, pl: proszę wyprostować nogę, hi: टाँग सीधी कीजिए, ko: 다리를 쭉 펴세요, vi: duỗi thẳng chân, id: luruskan kaki Anda, ar: افرد ساقك }
    picture: scene straighten-your-leg background=green

  - id: hold-out-your-arms
    term: hold out your arms
    ipa: ˌhoʊld ˌaʊt jər ˈɑrmz
    partOfSpeech: phrase
    definition: Said when you want someone to reach forward with both hands and stay like that.
    examples:
      - toPatient: "[Hold out your arms] in front of you, palms up, as if carrying a tray."
      - toColleague: When she [held out her arms], the left one slowly drifted down.
      - fromPatient: My hands shake when I [hold out my arms].
    translations: { es: extienda los brazos, pt: estenda os braços, fr: tendez les bras, de: strecken Sie die Arme aus, ru: вытяните руки, it: tenda le braccia, tr: kollarınızı öne uzatın, pl: proszę wyciągnąć ręce przed siebie, hi: बाँहें आगे फैलाइए, ko: 양팔을 앞으로 뻗으세요, vi: đưa hai tay ra trước, id: ulurkan kedua lengan Anda, ar: مدّ ذراعيك }
    picture: scene hold-out-your-arms

  - id: uncross-your-legs
    term: uncross your legs
    ipa: ʌnˌkrɔs jər ˈlɛɡz
    partOfSpeech: phrase
    definition: Said when someone has one knee or ankle over the other and you need them side by side.
    examples:
      - toPatient: Before I take your blood pressure, [uncross your legs] and put both feet flat.
      - toColleague: I keep reminding her to [uncross her legs] because of her new hip.
      - fromPatient: Will [uncrossing my legs] stop the pins and needles?
    translations: { es: descruce las piernas, pt: descruze as pernas, fr: décroisez les jambes, de: stellen Sie die Beine nebeneinander, ru: не скрещивайте ноги, it: non accavalli le gambe, tr: bacak bacak üstüne atmayın, pl: proszę nie krzyżować nóg, hi: पैर पर से पैर हटाइए, ko: 꼰 다리를 풀어 주세요, vi: đừng bắt chéo chân, id: jangan silangkan kaki Anda, ar: لا تضع ساقًا على ساق }
    picture: scene uncross-your-legs background=amber

  - id: hold-on-to-me
    term: hold on to me
    ipa: ˌhoʊld ˈɑn tə ˌmi
    partOfSpeech: phrase
    definition: Said when you offer your arm to someone who needs support or feels unsafe.
    examples:
      - toPatient: Here's my arm; [hold on to me] and I'll guide you to the chair.
      - toColleague: Mrs Gray [held on to me] all the way to the toilet; she needs a frame.
      - toPatient: You can [hold on to me] for balance.
    translations: { es: agárrese a mí, pt: segure-se em mim, fr: tenez-vous à moi, de: halten Sie sich an mir fest, ru: держитесь за меня, it: si tenga a me, tr: bana tutunun, pl: proszę się mnie trzymać, hi: मुझे पकड़े रहिए, ko: 저를 잡으세요, vi: vịn vào tôi, id: berpeganglah pada saya, ar: تمسّك بي }
    picture: scene hold-on-to-me

  - id: tilt-your-head-back
    term: tilt your head back
    ipa: ˌtɪlt jər ˌhɛd ˈbæk
    partOfSpeech: phrase
    definition: Said when you want someone to lift their chin and face the ceiling.
    examples:
      - toPatient: "[Tilt your head back] and look at the ceiling while I put the drops in."
      - fromPatient: I go dizzy whenever I [tilt my head back] to see the top shelf.
      - toPatient: Could you [tilt your head back] for the nose swab?
    translations: { es: eche la cabeza hacia atrás, pt: incline a cabeça para trás, fr: penchez la tête en arrière, de: legen Sie den Kopf in den Nacken, ru: запрокиньте голову, it: inclini la testa all'indietro, tr: başınızı geriye yatırın, pl: proszę odchylić głowę do tyłu, hi: सिर पीछे झुकाइए, ko: 고개를 뒤로 젖히세요, vi: ngửa đầu ra sau, id: dongakkan kepala Anda, ar: أمِل رأسك إلى الخلف }
    picture: scene tilt-your-head-back

  - id: push-against-my-hand
    term: push against my hand
    ipa: ˌpʊʃ əˌɡɛnst maɪ ˈhænd
    partOfSpeech: phrase
    definition: Said when you block a movement with your palm to test how strong a muscle is.
    examples:
      - toPatient: "[Push against my hand] with your foot, as if you're pressing a car pedal."
      - toColleague: He can lift the leg, but he's too weak to [push against my hand].
      - toPatient: "[Push against my hand] and try to move it."
    translations: { es: empuje contra mi mano, pt: faça força contra a minha mão, fr: poussez contre ma main, de: drücken Sie gegen meine Hand, ru: надавите на мою руку, it: spinga contro la mia mano, tr: elimi itin, pl: proszę napierać na moją dłoń, hi: मेरे हाथ को धकेलिए, ko: 제 손을 밀어 보세요, vi: đẩy vào tay tôi, id: dorong tangan saya, ar: ادفع يدي }
    picture: scene push-against-my-hand

  - id: let-it-go-floppy
    term: let it go floppy
    ipa: ˌlɛt ɪt ˌɡoʊ ˈflɑpi
    partOfSpeech: phrase
    definition: Said, mainly in the UK, when you need an arm or leg to be completely relaxed.
    variants: [us: let it go limp]
    examples:
      - toPatient: Relax your arm and [let it go floppy].
      - toColleague: I couldn't get a reflex until she stopped tensing her leg and [let it go floppy].
      - fromPatient: I'm trying to [let it go floppy], but my shoulder won't relax.
    translations: { es: déjelo flojo, pt: deixe bem mole, fr: relâchez complètement, de: lassen Sie ganz locker, ru: полностью расслабьте, it: lo lasci morbido, tr: tamamen gevşek bırakın, pl: proszę całkiem rozluźnić, hi: बिल्कुल ढीला छोड़ दीजिए, ko: 힘을 쭉 빼세요, vi: thả lỏng hoàn toàn, id: lemaskan saja, ar: أرخِها تمامًا }
    picture: scene let-it-go-floppy background=blue

  - id: shrug-your-shoulders
    term: shrug your shoulders
    ipa: ˌʃrʌɡ jər ˈʃoʊldərz
    partOfSpeech: phrase
    definition: Said when you want someone to lift the tops of both arms towards their ears.
    examples:
      - toPatient: "[Shrug your shoulders] up towards your ears."
      - inNotes: Accessory nerve intact; turns head and [shrugs her shoulders] against resistance.
      - fromPatient: Since the neck operation I can't [shrug my shoulders] evenly; the right one droops.
    translations: { es: encoja los hombros, pt: levante os ombros, fr: haussez les épaules, de: ziehen Sie die Schultern hoch, ru: поднимите плечи, it: alzi le spalle, tr: omuzlarınızı kaldırın, pl: proszę unieść barki, hi: कंधे उचकाइए, ko: 어깨를 으쓱해 보세요, vi: nhún vai lên, id: angkat kedua bahu Anda, ar: ارفع كتفيك }
    picture: scene shrug-your-shoulders

  - id: tuck-your-chin-in
    term: tuck your chin in
    ipa: ˌtʌk jər ˈtʃɪn ˌɪn
    partOfSpeech: phrase
    definition: Said when you want someone to lower their face towards their chest.
    examples:
      - toPatient: "[Tuck your chin in] towards your chest."
      - toColleague: The nasogastric tube went down easily once he [tucked his chin in] and swallowed.
      - fromPatient: The speech therapist told me to look down and [tuck my chin in] when drinking.
    translations: { es: baje la barbilla al pecho, pt: encoste o queixo no peito, fr: rentrez le menton, de: nehmen Sie das Kinn zur Brust, ru: прижмите подбородок к груди, it: avvicini il mento al petto, tr: çenenizi göğsünüze yaklaştırın, pl: proszę przyciągnąć brodę do klatki piersiowej, hi: ठुड्डी छाती की ओर झुकाइए, ko: 턱을 당기세요, vi: gập cằm về phía ngực, id: tundukkan dagu ke arah dada, ar: قرّب ذقنك من صدرك }
    picture: scene tuck-your-chin-in
