# What is asked about a subject, and the conditions that change the answer.
attribute:
  amount: how much, how many, how long, dose, dosage, doze, quantity, amount, requirement, kitna, kitni, kitne, ketna, matra, कितना, केतना, मात्रा, डोज, எவ்வளவு, எவ்ளோ*, எவ்வளோ, எத்தனை, அளவு, evlo, evvalavu, ethana, alavu, எம்புட்டு, enough, kafi, काफी, போதுமா, podhuma, pothuma
  time: when, time, timing, date, which month, period, season, next, kab, samay, कब, समय, वक्त, टाइम, अगला, எப்போது, எப்போ, எப்ப, எப்பொழுது, என்னைக்கு, பருவம், அடுத்த, அடுத்து, eppo, eppa, after that, uske baad, उसके बाद, அதுக்கப்புறம், what time, which day, what day, kis din, kitne baje, किस दिन, कितने बजे, எந்த நாள், எத்தனை மணிக்கு, ethana maniku, எத்தனாவது, ethanavathu
  interval: interval, how often, how many times, gap, second spray, kitni baar, antar, कितनी बार, अंतर, எத்தனை முறை, எத்தனை தடவை, நாள் இடைவெளி, ஒரு தடவை, ஒரு முறை, एक बार में, ek baar me, at once, in one go, split, பிரிச்சு, பிரித்து, pirichu
  again: again, once more, one more, second time, dobara, dubara, phir se, दोबारा, दुबारा, फिर से, दूसरी बार, மறுபடி*, திரும்ப, திரும்பவும், மீண்டும், marubadi*, thirumba, repeat
  schedule: schedule, stage, critical, how many waterings, how many irrigations, number of irrigations, kitne pani lagte, कितने पानी लगते, कितनी सिंचाई, அட்டவணை, second irrigation, third irrigation
  first: first, pehla, pahla, pehli, पहला, पहली, முதல், முதல்ல, மொதல்ல, pehle, pahle, पहले, modhalla, mudhalla, mothalla, muthalla, urgent, jaruri, जरूरी, அவசரம்
  mixing: dilute, dilution, dissolve, how much water to mix, per litre, per tank, per pump, tank, tanki, ghol, ghole, gholna, घोल*, टंकी, ढोलकी, टैंक, டேங்*, கரைக்க*, karaikk*
  compatibility: mix, mixed, mixing, compatible, compatibility, together, along with, mila, milake, milakar, milaye, milana, sath, मिला, मिलाकर, मिलाके, मिलाएं, मिलाना, मिलाऊं, साथ, கலந்*, கலக்க*, சேர்த்து, kalanth*, kalakk*, go with
  waiting_period: waiting period, pre harvest interval, safe to eat, can we eat, can i eat, खा सकते, खाने में, kha sakte, சாப்பிடலாமா
  safety: safe, safety, precaution, harmful, side effect, mask, gloves, savdhani, सावधानी, सुरक्षित, பாதுகாப்பா*, முன்னெச்சரிக்கை, bee, मधुमक्खी, தேனீ, madhumakkhi
  rainfast: wash off, washed off, rains after, dhul, धुल*, wash away, washed away, கழுவி*
  substitute: instead, in place of, substitute, alternative, another, any other, something else, not available, cannot get, cant get, ki jagah, badle, nahi mil, nahi milti, mil nahi, koi aur, koi dusri, dusri dawa, की जगह, बदले, नहीं मिल, नहीं मिली, न मिले, मिल नहीं, कोई और, कोई दूसरी, दूसरी दवा, பதிலா*, வேற, வேறு, கிடைக்கவில்லை, கிடைக்கல*, கெடைக்கல*, badhila, vera, doesnt have, dont have, out of stock, not in stock, nahi hai dukan, दुकान पर नहीं, दुकान में नहीं, கடையில இல்ல, दूसरी बताओ, dusri batao
  organic: organic, organically, natural, home made, homemade, home remedy, without chemical, no chemical, non chemical, biological, jaivik, desi ilaj, desi upay, gharelu, जैविक, देसी, घरेलू, बिना दवा, இயற்கை*, iyarkai, chemical nahi, केमिकल नहीं, கெமிக்கல் வேணாம், ரசாயனம் இல்லாம, desi, iyarkaiya, dont want chemicals, no chemicals, not chemical, ரசாயனம் வேணாம், ரசாயனம் வேண்டாம், bina dawa, bina chemical, neem, नीम, வேம்பு, வேப்ப*
  prevention: prevent, prevention, preventive, avoid, roktham, pehle se, रोकथाम, पहले से, தடுக்க*, வராமல், வராம, next year, next season, agle saal, अगले साल, அடுத்த வருஷம்
  protection: protect, protection, save, saving, injury, bachav, bachao, bachaye, bachane, bachau, बचाव, बचाएँ, बचाऊँ, बचाने, बचाये, காப்பது, பாதுகாப்பது, பாதுகாக்க, காப்பாற்ற*, காப்பாத்த*, kaapatha, protecting
  control: control, controlling, ctrl, management, manage, measure, remedy, solution, cure, kill, get rid, treatment, treat, upay, ilaj, niyantran, upchar, shodhan, उपाय, इलाज, नियंत्रण, उपचार, शोधन, மேலாண்மை, நிர்வாகம், கட்டுப்பா*, கட்டுப்படுத்*, mgt, mgmt
  symptoms: symptom, sign, identify, look like, recognize, lakshan, pehchan, लक्षण, पहचान*, அறிகுறி
  cause: cause, reason, why, karan, kyon, kyu, कारण, वजह, क्यों, காரணம், ஏன்
  method: method, procedure, process, technique, how to, how do, how can, how should, vidhi, tarika, kaise, विधि, तरीका, कैसे, முறை, எப்படி, எப்டி, eppadi, epdi
  preparation: preparation, prepare, make, making, recipe, banaye, banane, banate, बनाएं, बनाने, बनाते, बनता, बनाऊं, தயாரி*
  benefit: benefit, advantage, uses, labh, fayda, लाभ, फायदा, பயன், நன்மை, interest, byaj, ब्याज, வட்டி, vatti, any good, worth it
  cost: cost, expensive, cheap, cheaper, kharcha, kitne ki, kitne ka, खर्चा, खर्च, लागत, कितने की, कितने का, सस्ती, செலவு, spend, spent, in rupees, rupaye me, रुपये में, रुपयों में
  location: where, availability, available, buy, purchase, source, kahan, kaha milega, कहाँ, किधर, எங்கே, எங்கு, எங்க கிடைக்கும், கிடைக்கும் இடம், கிடைக்குமிடம், enga, kaha, kidhar, enge
  zone: which part, which zone, which side, which corner, which area, driest, patch, hissa, kis taraf, हिस्सा, किस तरफ, कोना, பகுதி, எந்த பக்கம், entha pakkam
  eligibility: eligible, eligibility, qualify, qualifies, who can, tenant, patrata, पात्र, पात्रता, किसे, किसको, बटाई, ठेके, के नाम, தகுதி, யாருக்கு, குத்தகை, thagudhi
  application: apply, application, register, registration, enrol, how do i get, how can i get, how to get, avedan, aavedan, panjikaran, banwana, आवेदन, पंजीकरण, रजिस्ट्रेशन, अप्लाई, फार्म, बनवा*, बनेगा, விண்ணப்ப*, அப்ளை, புதிய பதிவு, form, फॉर्म
  documents: document, paper, kagaj, kagaz, dastavej, कागज, कागजात, दस्तावेज, ஆவண*, டாக்குமெண்ட்*, காகிதம், பேப்பர்
  contact: helpline, help line, contact, toll free, phone, number, complaint, complain, shikayat, sampark, हेल्पलाइन, शिकायत, संपर्क, नंबर, தொடர்பு, புகார், நம்பர், தொலைபேசி, whom, who do i, who should i, who can i, kisse, किससे, யார, யாரை, யார்கிட்ட, cont, yara, yaara, yaar kitta
  claim: claim, क्लेम, கிளைம்
  deadline: last date, deadline, antim tithi, आखिरी तारीख, अंतिम तिथि, கடைசி தேதி
  season_total: total, in all, altogether, so far, till now, until now, this season, whole season, since sowing, kul, ab tak, abhi tak, is season, कुल, टोटल, अब तक, अभी तक, इस सीजन, पूरे सीजन, पूरी फसल, மொத்தம், மொத்த, இதுவரை*, இது வரை, இந்த சீசன், motham, took the most, used the most, sabse zyada pani laga, सबसे ज्यादा पानी लगा, ivlo naal la, இவ்ளோ நாள்ல
  per_plant: per plant, per tree, each plant, each tree, one tree, per palm, प्रति पौधा, एक पेड़, एक पौधे, हर पेड़, ஒரு மரத்துக்கு, ஒரு செடிக்கு
  traits: characteristic, feature, character, visheshta, विशेषता, खासियत, பண்புகள், சிறப்பியல்பு*, குணாதிசய*
  outlook: go up, rise, will increase, or wait, hold, badhega, badhenge, ghatega, बढ़ेगा, बढ़ेंगे, घटेगा, गिरेगा, या रुकें, या रुकूं, ஏறுமா, கூடுமா, चढ़ेगा, chadhega, girega, be better, be higher, improve later
  order: before or after, pehle ya baad, पहले या बाद, या बाद, कि बाद, ya baad, முன்னாடியா, பின்னாடியா, or after, or before, ya pehle, या पहले, munnadiya, pinnadiya
  place: district, dist, distt, block, tehsil, taluka, taluk, city, village, jila, zila, जिला, तहसील, शहर, மாவட்டம், மாவட்ட, mavattam

  late: late, delay, delayed, pacheti, pichheti, der se, पछेती, पिछेती, लेट, देर से, தாமத*
  early: early, ageti, अगेती, முன்பருவ*
  rainfed: rainfed, rain fed, unirrigated, dryland, less water, low water, asinchit, barani, kam pani, असिंचित, बारानी, कम पानी, மானாவாரி, manavari, upland, upper land
  saline: saline, salty, alkaline, sodic, usar, ऊसर, खारा, कल्लर, உவர், களர்
  hybrid: hybrid, sankar, हाइब्रिड, संकर, வீரிய*, ஹைப்ரிட்
  short_duration: short duration, kam din, कम दिन, कम समय, குறுகிய கால
  resistant: resistant, resistance, tolerant, rodhi, रोधी, प्रतिरोधी, எதிர்ப்பு
  direct_seeded: direct seeded, direct sown, direct sowing, direct seeding, dsr, sidhi buvai, सीधी बुवाई, நேரடி
  ratoon: ratoon, pedi, पेड़ी, मोढ़ी, மறுதாம்பு
  summer: summer, கோடை
  now: now, still, more, ab, abhi, अब, अभी, இப்ப, இப்போ, இப்போது, இன்னும், ippo, ippa
  best_market: best rate, best price, better price, better rate, which mandi, which market, kis mandi, kaun si mandi, किस मंडी, कौन सी मंडी, எந்த மார்க்கெட்டுல, எந்த மண்டி, அதிக விலை, நல்ல விலை
  which: what, which, kaun, kaunsi, kaunsa, konsi, konsa, kisko, kisme, kya spray, kya chidke, कौन, कौनसी, किसको, किसमें, क्या स्प्रे, क्या छिड़कें, क्या छिड़कूं, என்ன, எந்த, எது, எதுக்கு, enna, endha, entha
  next: next, agla, agli, अगला, அடுத்த, அடுத்து, adutha
  change: better than, worse, compared, than last, than before, changed, pehle se behtar, sudhar, sudhri, पहले से बेहतर, पहले से अच्छी, सुधार, सुधरी, मुकाबले, தேறி*, முன்னேற்ற*, தேவல*, போன தடவைய விட
  other_day: another day, other day, if not today, aaj nahi to, aur kis din, आज नहीं तो, और किस दिन, வேற நாள், இன்னைக்கு இல்லன்னா, vera naal, vera endha naal, வேற எந்த நாள்
  water_saved: water saved, i saved, we saved, bachat, बचत, पानी बचाया, மிச்சம், micham, pani bachaya
  worst: worst, sabse kharab, सबसे खराब, மோச*
  best: best, is good, sabse acchi, सबसे अच्छी, बढ़िया, சிறந்த
  next_step: kya karu, kya kare, kya karen, kya dale, kya dalu, क्या करूं, क्या करें, क्या डालें, क्या डालूं, என்ன பண்றது, என்ன செய்யலாம், என்ன செய்வது, என்ன பண்ணலாம், enna panradhu, enna pannalam, enna seiyalam, what do i do, what can i do
  suspected_cause: is that from, is it from, is this from, because of, caused by, wajah se, वजह से
