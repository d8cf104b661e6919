# Seed rate and spacing of crops without a guide.
- kinds: [sow.seed_rate, sow.spacing]
  crops: [garlic]
  text:
    en: An acre of garlic needs 225 to 250 kg of cloves. Keep rows 15 centimetres apart and plants 7.5 centimetres apart.
    hi: एक एकड़ लहसुन में 225 से 250 किलो कलियां लगती हैं। कतारों में 15 सेंटीमीटर और पौधों में 7.5 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் பூண்டுக்கு 225 முதல் 250 கிலோ பூண்டுப் பல் தேவை. வரிசைக்கு வரிசை 15 சென்டிமீட்டர், செடிக்குச் செடி 7.5 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [capsicum]
  text:
    en: An acre of capsicum needs 200 grams of seed. Keep rows 67 centimetres apart and plants 30 centimetres apart.
    hi: एक एकड़ शिमला मिर्च में 200 ग्राम बीज लगता है। कतारों में 67 सेंटीमीटर और पौधों में 30 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் குடைமிளகாய்க்கு 200 கிராம் விதை தேவை. வரிசைக்கு வரிசை 67 சென்டிமீட்டர், செடிக்குச் செடி 30 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [bottle_gourd]
  text:
    en: An acre of bottle gourd needs 2 kg of seed. Keep rows 2 to 2.5 metres apart and plants 45 to 60 centimetres apart.
    hi: एक एकड़ लौकी में 2 किलो बीज लगता है। कतारों में 2 से 2.5 मीटर और पौधों में 45 से 60 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் சுரைக்கு 2 கிலோ விதை தேவை. வரிசைக்கு வரிசை 2 முதல் 2.5 மீட்டர், செடிக்குச் செடி 45 முதல் 60 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [bitter_gourd]
  text:
    en: An acre of bitter gourd needs 2 kg of seed. Keep rows 1.5 metres apart and plants 45 centimetres apart.
    hi: एक एकड़ करेले में 2 किलो बीज लगता है। कतारों में 1.5 मीटर और पौधों में 45 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் பாகலுக்கு 2 கிலோ விதை தேவை. வரிசைக்கு வரிசை 1.5 மீட்டர், செடிக்குச் செடி 45 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [ridge_gourd, sponge_gourd]
  text:
    en: An acre of ridge or sponge gourd needs 2 kg of seed. Keep rows 3 metres apart and plants 75 to 90 centimetres apart.
    hi: एक एकड़ तोरई में 2 किलो बीज लगता है। कतारों में 3 मीटर और पौधों में 75 से 90 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் பீர்க்கனுக்கு 2 கிலோ விதை தேவை. வரிசைக்கு வரிசை 3 மீட்டர், செடிக்குச் செடி 75 முதல் 90 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables, model_written]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [ash_gourd]
  text:
    en: An acre of ash gourd needs 2 kg of seed. Keep rows 3 metres apart and plants 75 to 90 centimetres apart.
    hi: एक एकड़ पेठे में 2 किलो बीज लगता है। कतारों में 3 मीटर और पौधों में 75 से 90 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் சாம்பல் பூசணிக்கு 2 கிலோ விதை தேவை. வரிசைக்கு வரிசை 3 மீட்டர், செடிக்குச் செடி 75 முதல் 90 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [round_gourd]
  text:
    en: An acre of tinda needs 1.5 kg of seed. Keep rows 1.5 metres apart and plants 45 centimetres apart.
    hi: एक एकड़ टिंडे में 1.5 किलो बीज लगता है। कतारों में 1.5 मीटर और पौधों में 45 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் டிண்டாவுக்கு 1.5 கிலோ விதை தேவை. வரிசைக்கு வரிசை 1.5 மீட்டர், செடிக்குச் செடி 45 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [pumpkin]
  text:
    en: An acre of pumpkin needs 1 to 1.5 kg of seed. Keep rows 2 to 2.5 metres apart and plants 60 centimetres apart.
    hi: एक एकड़ कद्दू में 1 से 1.5 किलो बीज लगता है। कतारों में 2 से 2.5 मीटर और पौधों में 60 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் பூசணிக்கு 1 முதல் 1.5 கிலோ விதை தேவை. வரிசைக்கு வரிசை 2 முதல் 2.5 மீட்டர், செடிக்குச் செடி 60 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [snake_gourd]
  text:
    en: An acre of snake gourd needs 600 grams of seed. Keep rows 2.5 metres apart and plants 2 metres apart.
    hi: एक एकड़ चिचिंडे में 600 ग्राम बीज लगता है। कतारों में 2.5 मीटर और पौधों में 2 मीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் புடலைக்கு 600 கிராம் விதை தேவை. வரிசைக்கு வரிசை 2.5 மீட்டர், செடிக்குச் செடி 2 மீட்டர் இடைவெளி விடுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [muskmelon]
  text:
    en: An acre of muskmelon needs 400 grams of seed. Keep rows 3 metres apart and plants 60 centimetres apart.
    hi: एक एकड़ खरबूजे में 400 ग्राम बीज लगता है। कतारों में 3 मीटर और पौधों में 60 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் முலாம்பழத்துக்கு 400 கிராம் விதை தேவை. வரிசைக்கு வரிசை 3 மீட்டர், செடிக்குச் செடி 60 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables, model_written]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [carrot]
  text:
    en: An acre of carrot needs 4 to 5 kg of seed. Keep rows 45 centimetres apart and plants 7.5 centimetres apart.
    hi: एक एकड़ गाजर में 4 से 5 किलो बीज लगता है। कतारों में 45 सेंटीमीटर और पौधों में 7.5 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் கேரட்டுக்கு 4 முதல் 5 கிலோ விதை தேவை. வரிசைக்கு வரிசை 45 சென்டிமீட்டர், செடிக்குச் செடி 7.5 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [radish]
  text:
    en: An acre of radish needs 4 to 5 kg of seed. Keep rows 45 centimetres apart and plants 7.5 centimetres apart.
    hi: एक एकड़ मूली में 4 से 5 किलो बीज लगता है। कतारों में 45 सेंटीमीटर और पौधों में 7.5 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் முள்ளங்கிக்கு 4 முதல் 5 கிலோ விதை தேவை. வரிசைக்கு வரிசை 45 சென்டிமீட்டர், செடிக்குச் செடி 7.5 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [turnip]
  text:
    en: An acre of turnip needs 2 to 3 kg of seed. Keep rows 45 centimetres apart and plants 7.5 centimetres apart.
    hi: एक एकड़ शलजम में 2 से 3 किलो बीज लगता है। कतारों में 45 सेंटीमीटर और पौधों में 7.5 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் டர்னிப்புக்கு 2 முதல் 3 கிலோ விதை தேவை. வரிசைக்கு வரிசை 45 சென்டிமீட்டர், செடிக்குச் செடி 7.5 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [broccoli]
  text:
    en: An acre of broccoli needs 250 grams of seed. Keep rows 45 centimetres apart and plants 45 centimetres apart.
    hi: एक एकड़ ब्रोकली में 250 ग्राम बीज लगता है। कतारों में 45 सेंटीमीटर और पौधों में 45 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் ப்ரோக்கோலிக்கு 250 கிராம் விதை தேவை. வரிசைக்கு வரிசை 45 சென்டிமீட்டர், செடிக்குச் செடி 45 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [spinach]
  text:
    en: An acre of spinach needs 4 to 6 kg of seed. Keep rows 20 centimetres apart.
    hi: एक एकड़ पालक में 4 से 6 किलो बीज लगता है। कतारों में 20 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் பாலக் கீரைக்கு 4 முதல் 6 கிலோ விதை தேவை. வரிசைக்கு வரிசை 20 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [colocasia]
  text:
    en: An acre of colocasia needs 300 to 400 kg of corms. Keep rows 45 centimetres apart and plants 20 centimetres apart.
    hi: एक एकड़ अरबी में 300 से 400 किलो कंद लगते हैं। कतारों में 45 सेंटीमीटर और पौधों में 20 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் சேப்பங்கிழங்குக்கு 300 முதல் 400 கிலோ விதைக்கிழங்கு தேவை. வரிசைக்கு வரிசை 45 சென்டிமீட்டர், செடிக்குச் செடி 20 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [sweet_potato]
  text:
    en: An acre of sweet potato needs 25,000 to 30,000 cuttings. Keep rows 67 centimetres apart and plants 30 centimetres apart.
    hi: एक एकड़ शकरकंद में 25,000 से 30,000 कलमें लगती हैं। कतारों में 67 सेंटीमीटर और पौधों में 30 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் சர்க்கரைவள்ளிக்கு 25,000 முதல் 30,000 தண்டுத் துண்டுகள் தேவை. வரிசைக்கு வரிசை 67 சென்டிமீட்டர், செடிக்குச் செடி 30 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [cowpea]
  text:
    en: An acre of cowpea needs 8 to 10 kg of seed. Keep rows 45 centimetres apart and plants 15 centimetres apart.
    hi: एक एकड़ लोबिया में 8 से 10 किलो बीज लगता है। कतारों में 45 सेंटीमीटर और पौधों में 15 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் தட்டைப்பயறுக்கு 8 முதல் 10 கிலோ விதை தேவை. வரிசைக்கு வரிசை 45 சென்டிமீட்டர், செடிக்குச் செடி 15 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [guar]
  text:
    en: An acre of guar needs 8 to 10 kg of seed. Keep rows 45 centimetres apart.
    hi: एक एकड़ ग्वार में 8 से 10 किलो बीज लगता है। कतारों में 45 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் கொத்தவரைக்கு 8 முதல் 10 கிலோ விதை தேவை. வரிசைக்கு வரிசை 45 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_kharif]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [lablab]
  text:
    en: An acre of bush lablab needs 10 kg of seed. Keep rows 60 centimetres apart and plants 30 centimetres apart.
    hi: एक एकड़ झाड़ीदार सेम में 10 किलो बीज लगता है। कतारों में 60 सेंटीमीटर और पौधों में 30 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் செடி அவரைக்கு 10 கிலோ விதை தேவை. வரிசைக்கு வரிசை 60 சென்டிமீட்டர், செடிக்குச் செடி 30 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [tnau_horticulture]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [linseed]
  text:
    en: An acre of linseed needs 15 kg of seed. Keep rows 23 centimetres apart and plants 7 to 10 centimetres apart.
    hi: एक एकड़ अलसी में 15 किलो बीज लगता है। कतारों में 23 सेंटीमीटर और पौधों में 7 से 10 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் ஆளிவிதைக்கு 15 கிலோ விதை தேவை. வரிசைக்கு வரிசை 23 சென்டிமீட்டர், செடிக்குச் செடி 7 முதல் 10 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_rabi]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [lucerne]
  text:
    en: An acre of lucerne needs 6 to 8 kg of seed. Keep rows 30 centimetres apart.
    hi: एक एकड़ रिजके में 6 से 8 किलो बीज लगता है। कतारों में 30 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் குதிரைமசாலுக்கு 6 முதல் 8 கிலோ விதை தேவை. வரிசைக்கு வரிசை 30 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_rabi]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [oats]
  text:
    en: An acre of fodder oats needs 25 kg of seed. Keep rows 20 centimetres apart.
    hi: एक एकड़ चारे की जई में 25 किलो बीज लगता है। कतारों में 20 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் தீவன ஓட்ஸுக்கு 25 கிலோ விதை தேவை. வரிசைக்கு வரிசை 20 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_rabi]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [mint]
  text:
    en: An acre of mentha needs 200 kg of suckers. Keep rows 45 centimetres apart.
    hi: एक एकड़ मेंथा में 200 किलो जड़ें लगती हैं। कतारों में 45 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் புதினாவுக்கு 200 கிலோ வேர்த்தண்டு தேவை. வரிசைக்கு வரிசை 45 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [pau_rabi]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [coriander]
  text:
    en: An acre of coriander needs 4 to 10 kg of seed. Keep rows 20 to 30 centimetres apart and plants 15 centimetres apart.
    hi: एक एकड़ धनिये में 4 से 10 किलो बीज लगता है। कतारों में 20 से 30 सेंटीमीटर और पौधों में 15 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் கொத்தமல்லிக்கு 4 முதல் 10 கிலோ விதை தேவை. வரிசைக்கு வரிசை 20 முதல் 30 சென்டிமீட்டர், செடிக்குச் செடி 15 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [cumin]
  text:
    en: An acre of cumin needs 5 to 6 kg of seed. Keep rows 30 centimetres apart.
    hi: एक एकड़ जीरे में 5 से 6 किलो बीज लगता है। कतारों में 30 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் சீரகத்துக்கு 5 முதல் 6 கிலோ விதை தேவை. வரிசைக்கு வரிசை 30 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [icar_rabi]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [fenugreek]
  text:
    en: An acre of fenugreek needs 5 to 10 kg of seed. Keep rows 20 centimetres apart and plants 10 to 15 centimetres apart.
    hi: एक एकड़ मेथी में 5 से 10 किलो बीज लगता है। कतारों में 20 सेंटीमीटर और पौधों में 10 से 15 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் வெந்தயத்துக்கு 5 முதல் 10 கிலோ விதை தேவை. வரிசைக்கு வரிசை 20 சென்டிமீட்டர், செடிக்குச் செடி 10 முதல் 15 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [tnau_horticulture, pau_vegetables]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [fennel]
  text:
    en: An acre of fennel needs 4 to 5 kg of seed. Keep rows 45 to 60 centimetres apart and plants 20 to 30 centimetres apart.
    hi: एक एकड़ सौंफ में 4 से 5 किलो बीज लगता है। कतारों में 45 से 60 सेंटीमीटर और पौधों में 20 से 30 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் சோம்புக்கு 4 முதல் 5 கிலோ விதை தேவை. வரிசைக்கு வரிசை 45 முதல் 60 சென்டிமீட்டர், செடிக்குச் செடி 20 முதல் 30 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [ginger]
  text:
    en: An acre of ginger needs 600 to 720 kg of rhizomes. Keep rows 25 to 30 centimetres apart and plants 20 centimetres apart.
    hi: एक एकड़ अदरक में 600 से 720 किलो गांठें लगती हैं। कतारों में 25 से 30 सेंटीमीटर और पौधों में 20 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் இஞ்சிக்கு 600 முதல் 720 கிலோ விதைக்கிழங்கு தேவை. வரிசைக்கு வரிசை 25 முதல் 30 சென்டிமீட்டர், செடிக்குச் செடி 20 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [marigold]
  text:
    en: An acre of marigold needs 600 grams of seed. Keep rows 45 centimetres apart and plants 35 centimetres apart.
    hi: एक एकड़ गेंदे में 600 ग्राम बीज लगता है। कतारों में 45 सेंटीमीटर और पौधों में 35 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் செண்டுமல்லிக்கு 600 கிராம் விதை தேவை. வரிசைக்கு வரிசை 45 சென்டிமீட்டர், செடிக்குச் செடி 35 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [tnau_horticulture]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [moth_bean]
  text:
    en: An acre of moth bean needs 4 to 5 kg of seed. Keep rows 30 to 45 centimetres apart.
    hi: एक एकड़ मोठ में 4 से 5 किलो बीज लगता है। कतारों में 30 से 45 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் நரிப்பயறுக்கு 4 முதல் 5 கிலோ விதை தேவை. வரிசைக்கு வரிசை 30 முதல் 45 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [model_written]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [kidney_bean]
  text:
    en: An acre of rajma needs 40 to 50 kg of seed. Keep rows 30 to 45 centimetres apart and plants 10 centimetres apart.
    hi: एक एकड़ राजमा में 40 से 50 किलो बीज लगता है। कतारों में 30 से 45 सेंटीमीटर और पौधों में 10 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் ராஜ்மாவுக்கு 40 முதல் 50 கிலோ விதை தேவை. வரிசைக்கு வரிசை 30 முதல் 45 சென்டிமீட்டர், செடிக்குச் செடி 10 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [model_written]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [isabgol]
  text:
    en: An acre of isabgol needs 2 kg of seed. Keep rows 30 centimetres apart.
    hi: एक एकड़ ईसबगोल में 2 किलो बीज लगता है। कतारों में 30 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் இசப்கோலுக்கு 2 கிலோ விதை தேவை. வரிசைக்கு வரிசை 30 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [model_written]

- kinds: [sow.seed_rate, sow.spacing]
  crops: [jute]
  text:
    en: An acre of jute needs 2 to 3 kg of seed. Keep rows 25 to 30 centimetres apart.
    hi: एक एकड़ जूट में 2 से 3 किलो बीज लगता है। कतारों में 25 से 30 सेंटीमीटर की दूरी रखें।
    ta: ஒரு ஏக்கர் சணலுக்கு 2 முதல் 3 கிலோ விதை தேவை. வரிசைக்கு வரிசை 25 முதல் 30 சென்டிமீட்டர் இடைவெளி விடுங்கள்.
  sources: [model_written]
