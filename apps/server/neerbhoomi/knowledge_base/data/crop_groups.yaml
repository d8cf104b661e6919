# A problem's or remedy's crop_codes can name a group in place of its crops.
- code: cereals
  crop_codes: [wheat, barley, maize, sorghum, pearl_millet, finger_millet, small_millets, oats, napier]
- code: pulses
  crop_codes: [chickpea, pigeon_pea, green_gram, black_gram, lentil, pea, kidney_bean, cowpea, guar, horse_gram, moth_bean, grass_pea, beans, lablab, berseem, lucerne]
- code: oilseeds
  crop_codes: [soybean, groundnut, mustard, sunflower, sesame, castor, safflower, linseed, taramira]
- code: cash_crops
  crop_codes: [cotton, sugarcane, jute, tobacco, tea, betel_vine, cardamom, mint]
- code: seed_spices
  crop_codes: [cumin, coriander, fennel, fenugreek, ajwain, isabgol, poppy]
- code: fruit_vegetables
  crop_codes: [tomato, brinjal, chilli, capsicum, okra]
- code: gourds
  crop_codes: [cucumber, watermelon, muskmelon, pumpkin, bottle_gourd, bitter_gourd, ridge_gourd, snake_gourd, sponge_gourd, ash_gourd, pointed_gourd, round_gourd, ivy_gourd]
- code: cole_crops
  crop_codes: [cabbage, cauliflower, broccoli, radish, turnip]
- code: root_crops
  crop_codes: [potato, onion, garlic, turmeric, ginger, cassava, carrot, beetroot, sweet_potato, colocasia, yam]
- code: flowers
  crop_codes: [jasmine, rose, marigold, tuberose, chrysanthemum, gladiolus, hibiscus]
- code: fruit_trees
  crop_codes: [mango, citrus, banana, grapes, papaya, guava, pomegranate, litchi, sapota, amla, ber, drumstick, apple, pear, peach, plum, apricot, walnut, jackfruit, custard_apple, jamun, fig, tamarind, dragon_fruit]
- code: plantation_trees
  crop_codes: [coconut, arecanut, oil_palm, date_palm, cashew, coffee, cocoa, rubber, nutmeg, black_pepper, teak, eucalyptus, bamboo]
